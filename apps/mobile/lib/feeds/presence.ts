import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells the queries when the app returns to the foreground or regains its connection. */
export function watchPresence(): () => void {
  const onNetwork = ({ isConnected }: NetworkState): void => onlineManager.setOnline(isConnected !== false);
  const subscriptions = [
    addNetworkStateListener(onNetwork),
    AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background')),
  ];
  getNetworkStateAsync().then(onNetwork, () => undefined);
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
