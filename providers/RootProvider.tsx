import '@/global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { PlatformServices } from '@/services/interfaces';

import { AppProviders } from './AppProviders';

// AppProviders hides the splash once it knows whether the app is locked.
void preventAutoHideAsync();

const routes = require.context('../app');

/** The whole app. An entry point hands in the hardware and operating system as `services`. */
export function RootProvider({ services }: { services: PlatformServices }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
