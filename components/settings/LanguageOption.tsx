import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceGroup } from '@/components/common/ChoiceGroup';
import { RowIcon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { type Language, LANGUAGES } from '@/constants/languages';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

export function LanguageOption() {
  const { t } = useTranslation();
  const selectedLanguage = useSettings().language;
  const updateSettings = useUpdateSettings();
  const selectLanguage = useAsyncAction(
    (language: Language) => updateSettings({ language }),
    t('common.saveFailed'),
  );

  return (
    <View className="gap-3 rounded-card bg-surface p-4">
      <View className="flex-row items-center gap-3.5">
        <RowIcon icon={Languages} />
        <Text variant="option">{t('settings.language')}</Text>
      </View>
      <ChoiceGroup
        label={t('settings.language')}
        choices={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        selectedValue={selectedLanguage}
        onSelect={selectLanguage.runAction}
      />
    </View>
  );
}
