import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccessForm } from '@/components/access/AccessForm';
import { Header } from '@/components/common/Header';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { useCardAccess } from '@/hooks/useCardAccess';
import { ACCESS_METHODS } from '@/services/forms/accessSchemas';

export default function ManualAccessRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ method?: string }>();
  const { data: savedKey, isPending } = useCardAccess();

  if (isPending) {
    return (
      <Screen header={<Header />}>
        <LoadingState label={t('common.loading')} />
      </Screen>
    );
  }

  const requestedMethod = ACCESS_METHODS.find((method) => method === params.method);
  const savedMethod = savedKey?.kind === 'can' ? 'can' : 'details';
  return (
    <AccessForm initialMethod={requestedMethod ?? savedMethod} savedKey={savedKey ?? undefined} />
  );
}
