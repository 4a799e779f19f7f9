import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { OutcomeScreen } from './OutcomeScreen';

export function UnexpectedErrorScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();

  return (
    <OutcomeScreen
      icon={CircleAlert}
      tone="error"
      title={t('errors.unexpected.title')}
      message={t('errors.unexpected.message')}
      footer={<Button label={t('common.retry')} onPress={onRetry} />}
    />
  );
}
