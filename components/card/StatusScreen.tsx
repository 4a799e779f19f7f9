import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { CardIllustration } from '@/components/common/CardIllustration';
import { Glow } from '@/components/common/Glow';
import { Header } from '@/components/common/Header';
import { DetailRow, Panel } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import type { CardStatus, CertificateState } from '@/core/card/types';
import type { ErrorCode } from '@/core/errors';
import { goBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatDate } from '@/locales/formatters';

import { TriesRow } from './TriesRow';

const CERTIFICATE_ERRORS: Partial<Record<CertificateState, ErrorCode>> = {
  notActivated: 'notActivated',
  expired: 'certificateExpired',
  notYetValid: 'certificateNotYetValid',
  missing: 'noSigningCertificate',
};

/** The error that signing with this card would end in, if any. */
function getSigningError({ certificateState, pin, puk }: CardStatus): ErrorCode | undefined {
  if (certificateState !== 'active') return CERTIFICATE_ERRORS[certificateState];
  if (pin?.triesLeft !== 0) return undefined;
  return puk?.triesLeft === 0 ? 'pukBlocked' : 'pinBlocked';
}

export function StatusScreen({ status }: { status: CardStatus }) {
  const { t, i18n } = useTranslation();
  const { certificate, certificateState } = status;
  const errorCode = getSigningError(status);
  const title = errorCode ? t(`errors.${errorCode}.title`) : t('card.status.ready');
  useAnnouncement(title);

  const isActive = certificateState === 'active';
  const hasRemedy = errorCode === 'notActivated' || errorCode === 'pinBlocked';
  const footer = (
    <>
      {errorCode === 'notActivated' && (
        <Button label={t('card.activate.title')} onPress={() => router.replace('/card/activate')} />
      )}
      {errorCode === 'pinBlocked' && (
        <Button
          label={t('card.unblockPin.title')}
          onPress={() => router.replace('/card/unblock-pin')}
        />
      )}
      <Button
        variant={hasRemedy ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={goBack}
      />
    </>
  );
  const certificateRows = certificate && [
    { label: t('card.status.validFrom'), value: formatDate(i18n, certificate.notBefore) },
    { label: t('card.status.validUntil'), value: formatDate(i18n, certificate.notAfter) },
    { label: t('card.status.revocation'), value: t('card.status.revocationUnknown') },
  ];

  return (
    <Screen header={<Header title={t('card.status.title')} />} footer={footer}>
      <Panel>
        <View className="items-center gap-2.5 py-5">
          <View className="mb-1">
            <Glow size={200} opacity={0.2} />
            <CardIllustration width={116} />
          </View>
          <Text role="heading" variant="resultTitle" className="text-center">
            {title}
          </Text>
          {errorCode && (
            <Text variant="subtitle" tone="secondary" className="text-center">
              {t(`errors.${errorCode}.message`)}
            </Text>
          )}
          <Badge
            tone={isActive ? 'accent' : 'error'}
            icon={isActive ? BadgeCheck : CircleAlert}
            label={t(`card.status.certificate.${certificateState}`)}
          />
        </View>
        {certificateRows?.map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      </Panel>
      <Panel>
        <TriesRow label={t('pin.label')} counter={status.pin} />
        <TriesRow label={t('card.status.puk')} counter={status.puk} />
      </Panel>
    </Screen>
  );
}
