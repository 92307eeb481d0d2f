import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { documents } from '../../src/data/client';
import { erasePreferences, loadPreferences } from '../../src/preferences/persisted';
import { notifications } from './notifications';
import { PhoneServer } from './server';
import { extension } from './widgets';

/** Lets every promise, and any timer due within this long, run. */
export const settle = (durationMs = 10): Promise<void> =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** As after an install, with the app in front and a server that answers. */
export async function freshPhone(): Promise<PhoneServer> {
  const server = new PhoneServer();
  notifications.reset();
  extension.activities.length = 0;
  Object.assign(AppState, { currentState: 'active' });
  await loadPreferences();
  await erasePreferences();
  await documents.checkStatus();
  return server;
}
