import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Eraser from 'lucide-react-native/icons/eraser';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteSheet } from '@/components/common/DeleteSheet';
import { Header, PageTitle } from '@/components/common/Header';
import { OptionCard } from '@/components/common/OptionCard';
import { Screen } from '@/components/common/Screen';
import { SheetHost } from '@/components/common/SheetHost';
import { AppLockOption } from '@/components/settings/AppLockOption';
import { LanguageOption } from '@/components/settings/LanguageOption';
import { useCardAccess, useSetCardAccess } from '@/hooks/useCardAccess';
import { useToast } from '@/providers/ToastProvider';

export default function SettingsRoute() {
  const { t } = useTranslation();
  const access = useCardAccess().data;
  const setCardAccess = useSetCardAccess();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAccess() {
    await setCardAccess(null);
    setIsConfirming(false);
    showToast(t('settings.accessDeleted'));
  }

  const sheet = isConfirming && (
    <DeleteSheet
      title={t('settings.deleteAccessTitle')}
      message={t('settings.deleteAccessMessage')}
      onConfirm={deleteAccess}
      onClose={() => setIsConfirming(false)}
    />
  );

  return (
    <SheetHost sheet={sheet}>
      <Screen hasGradient header={<Header />}>
        <PageTitle title={t('settings.title')} />
        <View className="gap-2">
          <AppLockOption />
          <LanguageOption />
          <OptionCard
            icon={IdCard}
            title={t('settings.access')}
            subtitle={t(`settings.accessStates.${access?.kind ?? 'none'}`)}
            onPress={() => router.navigate('/access')}
          />
          {access && (
            <OptionCard
              icon={Eraser}
              title={t('settings.deleteAccess')}
              onPress={() => setIsConfirming(true)}
            />
          )}
          <OptionCard
            icon={CircleQuestionMark}
            title={t('help.title')}
            subtitle={t('help.subtitle')}
            onPress={() => router.navigate('/help')}
          />
          <OptionCard
            icon={Info}
            title={t('about.title')}
            subtitle={t('settings.aboutSubtitle')}
            onPress={() => router.navigate('/settings/about')}
          />
          <OptionCard
            isDestructive
            icon={Trash}
            title={t('deleteData.title')}
            onPress={() => router.navigate('/settings/delete-data')}
          />
        </View>
      </Screen>
    </SheetHost>
  );
}
