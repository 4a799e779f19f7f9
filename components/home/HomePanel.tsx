import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import IdCard from 'lucide-react-native/icons/id-card';
import Nfc from 'lucide-react-native/icons/nfc';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/common/Badge';
import { Button, ButtonRow } from '@/components/common/Button';
import { CardIllustration } from '@/components/common/CardIllustration';
import { Glow } from '@/components/common/Glow';
import { IconButton } from '@/components/common/IconButton';
import { Note } from '@/components/common/Note';
import { Text } from '@/components/common/Text';
import { useHasNfc } from '@/hooks/useHasNfc';
import { useIsCompact } from '@/hooks/useIsCompact';
import { usePickPdfs } from '@/hooks/usePickPdfs';
import { useSigningRequest } from '@/providers/SigningRequestProvider';

/** The top of Home: the wordmark, the card and the main actions. */
export function HomePanel() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const hasNfc = useHasNfc();
  const { startSigning } = useSigningRequest();
  const pickSingle = usePickPdfs('single', (files) => startSigning('single', files));
  const pickBatch = usePickPdfs('batch', (files) => startSigning('batch', files));

  return (
    <View
      className="overflow-hidden rounded-b-panel bg-gradient px-5 pb-6"
      style={{ paddingTop: insets.top + 8 }}
    >
      <View className="z-10 flex-row items-center justify-between">
        <Text variant="title" tone="accent" aria-label={t('common.appName')}>
          {t('home.wordmark')}
        </Text>
        <IconButton
          hasDisc
          icon={Settings}
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <View className={`items-center ${isCompact ? 'pb-4' : 'pb-6 pt-4'}`}>
        <Glow size={560} opacity={0.26} />
        <CardIllustration width={isCompact ? 116 : 178} tiltDegrees={-6} />
      </View>
      <View className="gap-3 pb-5">
        <Text role="heading" variant={isCompact ? 'title' : 'resultTitle'} className="text-center">
          {t('home.title')}
        </Text>
        {hasNfc ? (
          <Badge icon={ShieldCheck} label={t('home.privacy')} />
        ) : (
          <Note
            icon={Nfc}
            message={`${t('errors.nfcUnavailable.title')}. ${t('errors.nfcUnavailable.message')}`}
          />
        )}
      </View>
      <View className="gap-2.5">
        <Button
          icon={Signature}
          label={t('home.sign')}
          isDisabled={!hasNfc}
          isBusy={pickSingle.isPending}
          onPress={pickSingle.runAction}
        />
        <ButtonRow>
          <Button
            hasSmallLabel
            variant="secondary"
            icon={isCompact ? undefined : Files}
            label={t('home.batch')}
            isDisabled={!hasNfc}
            isBusy={pickBatch.isPending}
            onPress={pickBatch.runAction}
          />
          <Button
            hasSmallLabel
            variant="secondary"
            icon={isCompact ? undefined : IdCard}
            label={t('card.title')}
            isDisabled={!hasNfc}
            onPress={() => router.navigate('/card')}
          />
        </ButtonRow>
      </View>
    </View>
  );
}
