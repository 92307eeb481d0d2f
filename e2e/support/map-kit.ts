import { fileURLToPath } from 'node:url';
import type { Atlas } from '@election-tracker/core/map/atlas';
import type { DrawList, drawList } from '@election-tracker/core/map/draw-list';
import type { Browser, Page } from 'playwright-core';
import { build } from 'rolldown';

export type MapKitWindow = typeof window & {
  mapKit: {
    Atlas: typeof Atlas;
    drawList: typeof drawList;
    paintCanvas(context: CanvasRenderingContext2D, list: DrawList, density: number, fontFamily: string): void;
  };
};

/** A blank page that holds the web's painter, with no app around it. It can reach no address. */
export async function openMapKit(browser: Browser, deviceScaleFactor: number): Promise<Page> {
  const input = fileURLToPath(new URL('./map-page.js', import.meta.url));
  const { output } = await build({ input, write: false, output: { format: 'iife' } });
  const page = await browser.newPage({ deviceScaleFactor, offline: true });
  await page.addScriptTag({ content: output[0].code });
  return page;
}
