import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { SAVED_FOLDER } from '../devdata/folder.ts';
import { launch } from './support/cli.ts';

test.skipIf(!SAVED_FOLDER || !existsSync('/proc/self/status'))(
  'the whole replay ends validated, in under 300 MB',
  async () => {
    const server = launch([
      'start',
      '--replay',
      '--speed',
      process.env.REPLAY_SPEED ?? '3600',
      '--no-web',
      '--port',
      '0',
    ]);
    const url = await server.ready();
    const get = async (path) => (await (await fetch(`${url}/v1/${path}`)).json()).data;
    const stages = async () => {
      await Promise.all([get('tallies?election=fed2021'), get('contests/fed2021-10001/history')]);
      return (await get('contests?election=fed2021')).filter(
        ({ stage }) => stage === 'validated' || stage === 'recounted',
      ).length;
    };
    await expect.poll(stages, { timeout: 850_000, interval: 500 }).toBe(338);
    const peakKb = Number(
      /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.process.pid}/status`, 'utf8'))[1],
    );
    console.log(
      `Replay: ${Math.round(peakKb / 1024)} MB at most, and ${(await get('contests/fed2021-10001/history')).length} revisions of Avalon.`,
    );
    expect(peakKb).toBeLessThan(300 * 1024);
  },
);
