import { FunnelDisplay_700Bold } from '@expo-google-fonts/funnel-display/700Bold';
import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_500Medium } from '@expo-google-fonts/sora/500Medium';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { type ReactNode, useCallback, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { UnexpectedErrorScreen } from '@/components/common/UnexpectedErrorScreen';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { getSettingsQuery } from '@/hooks/useSettings';
import { createI18n } from '@/locales/i18n';

import { useServices } from './ServicesProvider';

const FONTS = { FunnelDisplay_700Bold, Sora_400Regular, Sora_500Medium, Sora_600SemiBold };

/** Renders `children` once fonts and settings are loaded, in the language of the settings. */
export function StartupProvider({ children }: { children: ReactNode }) {
  const { maintenance, settings } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  // A failed recovery does not stop the app: it runs again at the next start.
  const recovery = useAsyncValue(useCallback(() => maintenance.recoverStorage(), [maintenance]));
  const settingsQuery = useQuery({
    ...getSettingsQuery(settings),
    enabled: recovery.status !== 'loading',
  });

  // An effect would set the language after the lock screen has opened its system prompt.
  const language = settingsQuery.data?.language ?? 'en';
  const i18n = useMemo(() => createI18n(language), [language]);

  const isReady = (areFontsLoaded || fontError !== null) && settingsQuery.isFetched;
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <I18nextProvider i18n={i18n}>
      {settingsQuery.data ? (
        children
      ) : (
        <UnexpectedErrorScreen onRetry={() => void settingsQuery.refetch()} />
      )}
    </I18nextProvider>
  );
}
