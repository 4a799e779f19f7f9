import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { AppIcon } from '@/components/common/Logo';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useOwnerCheck } from '@/hooks/useOwnerCheck';

/** Prompts once by itself, and again only on Retry, so that a cancelled prompt cannot loop. */
export function LockScreen({ onUnlock }: { onUnlock(): void }) {
  const { t } = useTranslation();
  const checkOwner = useOwnerCheck();
  const isPrompting = useRef(false);

  async function showPrompt() {
    if (isPrompting.current) return;
    isPrompting.current = true;
    const isOwner = await checkOwner(t('lock.prompt')).catch(() => false);
    isPrompting.current = false;
    if (isOwner) onUnlock();
  }

  const showPromptOnMount = useEffectEvent(showPrompt);
  useEffect(() => void showPromptOnMount(), []);

  // The back button must not navigate the hidden screens.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View className="absolute inset-0">
      <Screen
        hasGradient
        footer={
          <Button
            icon={FingerprintPattern}
            label={t('common.retry')}
            onPress={() => void showPrompt()}
          />
        }
      >
        <View className="grow justify-center gap-2 py-8">
          <AppIcon />
          <Text role="heading" variant="resultTitle" className="pt-6 text-center">
            {t('lock.title')}
          </Text>
          <Text variant="subtitle" tone="secondary" className="px-6 text-center">
            {t('lock.subtitle')}
          </Text>
        </View>
      </Screen>
    </View>
  );
}
