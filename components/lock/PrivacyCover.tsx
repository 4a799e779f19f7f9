import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/common/Logo';

/** What the app switcher shows in place of the current screen. */
export function PrivacyCover() {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      className="absolute inset-0 items-center justify-center bg-accent"
    >
      <Logo size={120} />
    </View>
  );
}
