import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Note } from '@/components/common/Note';
import { OptionCard } from '@/components/common/OptionCard';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOwnerCheck } from '@/hooks/useOwnerCheck';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { useServices } from '@/providers/ServicesProvider';

export function AppLockOption() {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const { appLock } = useSettings();
  const updateSettings = useUpdateSettings();
  const checkOwner = useOwnerCheck();
  const [isEnrolmentMissing, setIsEnrolmentMissing] = useState(false);

  const toggleLock = useAsyncAction(async () => {
    if (appLock) {
      const isOwner = await checkOwner(t('settings.confirmPrompt'));
      if (isOwner) await updateSettings({ appLock: false });
      return;
    }
    const isEnrolled = await authenticator.isEnrolled();
    setIsEnrolmentMissing(!isEnrolled);
    if (isEnrolled) await updateSettings({ appLock: true });
  }, t('common.saveFailed'));

  return (
    <>
      <OptionCard
        role="switch"
        aria-checked={appLock}
        icon={FingerprintPattern}
        title={t('settings.appLock')}
        subtitle={t('settings.appLockSubtitle')}
        accessory={<SwitchIndicator isOn={appLock} />}
        onPress={toggleLock.runAction}
      />
      {isEnrolmentMissing && <Note isWarning message={t('settings.notEnrolled')} />}
    </>
  );
}

/** Not interactive: the whole card is the switch, and it moves once the change is saved. */
function SwitchIndicator({ isOn }: { isOn: boolean }) {
  return (
    <View
      className={`h-[30px] w-[50px] justify-center rounded-full px-[3px] ${isOn ? 'items-end bg-accent' : 'items-start bg-outline'}`}
    >
      <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-on-accent' : 'bg-foreground'}`} />
    </View>
  );
}
