import { Locator } from '@election-tracker/core/geometry/locator';
import type { DrawList } from '@election-tracker/core/map/draw-list';
import type { Boundaries, BundledMap } from '@election-tracker/core/map/model';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { settle } from '../../../testing/native/fresh-phone';
import { PhoneServer } from '../../../testing/native/server';
import { onboardedAtom } from '../../preferences/onboarded';
import { loadPreferences, preferenceStore } from '../../preferences/persisted';
import { App } from '../../shell/app';
import { bundledMap } from './bundled-map';
import type { SurfaceProps } from './surface';
import { loadBoundaries } from './use-shapes';

jest.mock(
  '../../../assets/federal-map.json',
  (): BundledMap => {
    const { encodeRings } = require('@election-tracker/core/geometry/polyline');
    const named = { code: '35001', nameEn: 'Alder', nameFr: 'Aulne' };
    const [west, south, east, north] = [-76e6, 45e6, -75e6, 46e6];
    return {
      mode: 'live',
      info: {
        id: 'ca-2023',
        jurisdiction: 'federal',
        version: 'v',
        file: 'f',
        answersLookups: true,
        standIn: false,
        clipped: false,
        sourceUrl: 'https://maps.example/',
        creditEn: 'Invented.',
        creditFr: 'Fictif.',
      },
      drawing: {
        width: 9000,
        height: 9000,
        levels: [{ tolerance: 1, step: 1 }],
        insets: [],
        districts: [
          {
            ...named,
            box: [0, 0, 9000, 9000],
            label: [6000, 3000, 2000],
            rings: [encodeRings([[1, 0, 18_001, 0, 18_001, 9000]])],
          },
        ],
      },
      boundaries: {
        districts: [
          {
            ...named,
            box: [west, south, east, north],
            rings: encodeRings([[west, south, east, south, east, north]]),
          },
        ],
      },
    };
  },
  { virtual: true },
);

const mockFrames: DrawList[] = [];
jest.mock('./surface', () => ({
  Surface({ frames }: SurfaceProps) {
    require('react').useEffect(() => frames((list) => mockFrames.push(list)), [frames]);
    return null;
  },
}));

test('a phone that has never reached the server draws, zooms and searches the map that it carries', async () => {
  new PhoneServer().isDown = true;
  await loadPreferences();
  await preferenceStore.set(onboardedAtom, true);
  await render(<App />);
  await settle(500);
  await fireEvent.press(screen.getByRole('tab', { name: /^Map/ }));
  await settle(500);
  expect(screen.getByText(/the map shows the ridings alone/)).toBeTruthy();

  await fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 350 } },
  });
  await settle();
  const whole = mockFrames.at(-1) as DrawList;
  expect(whole.strokes[0]?.figure.lines.map((line) => Array.from(line))).toEqual([
    [0, 0, 9000, 0, 9000, 9000],
  ]);

  await fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  await settle(1000);
  expect(mockFrames.at(-1)?.scale).toBeCloseTo(2 * whole.scale, 6);
  expect(mockFrames.at(-1)?.marks).toMatchObject([{ text: 'Alder' }]);

  const boundaries = await loadBoundaries((bundledMap() as BundledMap).info);
  expect(new Locator(boundaries as Boundaries).at({ lat: 45.2, lon: -75.1 })).toBe('35001');
});
