import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshLoop } from '../data/client';

/** Refreshes on open and on reconnect, and on the server's beat for as long as the app is in front. */
export function useRefreshLoop(): void {
  useEffect(() => {
    const follow = (state: string | null | undefined) =>
      state === 'background' ? refreshLoop.stop() : refreshLoop.start();
    follow(AppState.currentState);
    const foreground = AppState.addEventListener('change', follow);

    let wasConnected: boolean | undefined;
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected !== wasConnected && AppState.currentState !== 'background') void refreshLoop.refresh();
      wasConnected = isConnected;
    });
    return () => {
      foreground.remove();
      network.remove();
      refreshLoop.stop();
    };
  }, []);
}
