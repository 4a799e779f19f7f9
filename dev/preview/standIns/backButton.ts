import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** react-native-web has no back button. Escape stands in for Android's: newest listener first. */
export function defineBackButton(): void {
  const listeners = new Set<BackListener>();

  BackHandler.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };

  document.addEventListener('keydown', ({ key, timeStamp }) => {
    if (key !== 'Escape') return;
    [...listeners].reverse().some((listener) => listener({ type: 'hardwareBackPress', timeStamp }));
  });
}
