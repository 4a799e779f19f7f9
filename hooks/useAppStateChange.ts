import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function useAppStateChange(listener: (appState: AppStateStatus) => void): void {
  const onChange = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => onChange(appState));
    return () => subscription.remove();
  }, []);
}

export function useOnBackground(listener: () => void): void {
  useAppStateChange((appState) => {
    if (appState === 'background') listener();
  });
}
