import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Platform } from 'react-native';
import { freshPhone, settle } from '../../testing/native/fresh-phone';
import { notifications, tapOf } from '../../testing/native/notifications';
import { contestOf } from '../../testing/records';
import { navigationRef } from '../navigation/go';
import { onboardedAtom } from '../preferences/onboarded';
import { preferenceStore } from '../preferences/persisted';
import { App } from './app';

const stageOf = (contestId: string) =>
  tapOf({ type: 'stage', ridingId: '', stage: 'counting', updatedAt: '2030-10-21T21:45:00Z', contestId });

async function press(role: 'button' | 'switch' | 'tab', name: RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await settle(500);
}

async function launch(): Promise<void> {
  await render(<App />);
  await settle(500);
  await settle(500);
}

test('a first run goes through onboarding, opts in, and opens every tab', async () => {
  const server = await freshPhone();
  const backs = jest.spyOn(BackHandler, 'addEventListener');
  await launch();
  await press('button', /^Continue/);
  if (Platform.OS === 'android') {
    await act(async () => backs.mock.calls.at(-1)?.[1]());
    await settle();
    await press('button', /^Continue/);
  }
  await press('button', /^Skip/);
  await press('switch', /^Notifications/);
  await press('button', /^Continue/);
  expect([...server.subscriptions.values()]).toMatchObject([{ topics: ['category_scheduled'] }]);
  expect(screen.getByText('Follow a riding to see it here.')).toBeTruthy();

  for (const tab of ['Map', 'Municipal', 'Petitions', 'More']) {
    await press('tab', new RegExp(`^${tab}`));
    expect(navigationRef.getCurrentRoute()?.name).toBe(tab);
    expect(screen.queryByText(/could not be shown/)).toBeNull();
  }
});

test('a tap on a notification opens its riding, at launch and later, and a return to the front refreshes it', async () => {
  const server = await freshPhone();
  await preferenceStore.set(onboardedAtom, true);
  notifications.launchedBy = stageOf('fed2030-35002');
  const changes = jest.mocked(AppState.addEventListener).mockClear();
  await launch();
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Contest', params: { id: 'fed2030-35002' } });

  await act(async () => [...notifications.tapListeners][0]?.(stageOf('fed2030-35001')));
  await settle(500);
  expect(navigationRef.getCurrentRoute()?.params).toEqual({ id: 'fed2030-35001' });

  const figures = () => screen.queryAllByText('7,654', { includeHiddenElements: true });
  const become = async (state: 'active' | 'background', forMs: number): Promise<void> => {
    Object.assign(AppState, { currentState: state });
    for (const [, listener] of [...changes.mock.calls]) listener(state);
    await settle(forMs);
  };
  await become('background', 10);
  server.publish(contestOf('35001', [7654, 80]));
  await settle(180_000);
  expect(figures()).toEqual([]);
  await become('active', 500);
  expect(figures().length).toBeGreaterThan(0);
});
