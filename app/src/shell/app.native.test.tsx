import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CONTESTS_PATH } from '../../testing/fake-server';
import { freshPhone, settle } from '../../testing/native/fresh-phone';
import { contestOf } from '../../testing/records';
import { documents } from '../data/client';
import { disk } from '../data/disk';

// Skia has no stand-in here, and the map is not what this tests.
jest.mock('../features/map/surface', () => ({}));

async function press(role: string, name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await settle(500);
}

/** Compiling every screen takes a minute for each platform, so this runs with the slow checks. */
const slowTest = process.env.SLOW ? test : test.skip;

slowTest(
  'a phone opens a link, follows the riding, onboards, keeps up, and starts offline from its files',
  async () => {
    const { App } = require('./app') as typeof import('./app');
    const server = await freshPhone();
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('electiontracker://r/fed2030-35001');
    const app = await render(<App />);
    await settle(500);
    await settle(500);
    expect(screen.getByText('Margin: 40 votes')).toBeTruthy();
    await press('button', 'Follow Riding 35001');

    await press('button', 'Back');
    for (const _step of ['welcome', 'riding', 'notifications']) await press('button', 'Continue');
    expect(screen.getByRole('heading', { name: 'Following' })).toBeTruthy();

    server.publish(contestOf('35001', [300, 90]));
    await settle(70_000);
    expect(screen.getByText('Margin: 210 votes')).toBeTruthy();

    await app.unmount();
    server.isDown = true;
    await act(async () =>
      documents.queries.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'status' }),
    );
    await render(<App />);
    await settle(500);
    await settle(500);
    expect(screen.getByText('Margin: 210 votes')).toBeTruthy();
    expect(screen.getByText(/^Showing saved results from/)).toBeTruthy();
  },
);

test('the file cache keeps addresses apart that differ only in punctuation, and is emptied whole', async () => {
  const keys = [CONTESTS_PATH, 'contests/election/fed2030', '../status'];
  for (const key of keys) await disk.write(key, key);
  expect(await Promise.all(keys.map(disk.read))).toEqual(keys);
  await disk.clear();
  expect(await disk.read(CONTESTS_PATH)).toBeUndefined();
});
