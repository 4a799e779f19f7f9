import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureAction } from '@/constants/failureActions';
import type { AppError, ErrorCode } from '@/core/errors';
import { useBackButton } from '@/hooks/useBackButton';
import { type FailureHandlers, useFailureAction } from '@/hooks/useFailureAction';
import { formatError } from '@/locales/formatters';

import { Button } from './Button';
import { getFailureAppearance } from './failureAppearance';
import { Header } from './Header';
import { HelpLink, type HelpTopic } from './HelpLink';
import { OutcomeScreen } from './OutcomeScreen';

const HELP_TOPIC_BY_CODE: Partial<Record<ErrorCode, HelpTopic>> = {
  timeout: 'detection',
  cardRemoved: 'detection',
  communicationError: 'detection',
  verifyInterrupted: 'detection',
  accessMismatch: 'codes',
  wrongPuk: 'codes',
  wrongActivationCode: 'codes',
};

interface FailureScreenProps extends FailureHandlers {
  error: AppError;
  children?: ReactNode;
}

/** Names one cause and offers one main action. Going back dismisses the failure. */
export function FailureScreen({ error, children, ...handlers }: FailureScreenProps) {
  const { t, i18n } = useTranslation();
  const runAction = useFailureAction(handlers);
  useBackButton(handlers.onDismiss);

  const action = getFailureAction(error);
  const helpTopic = HELP_TOPIC_BY_CODE[error.code];
  return (
    <OutcomeScreen
      {...getFailureAppearance(error.code)}
      {...formatError(i18n, error)}
      header={<Header onBack={handlers.onDismiss} />}
      footer={
        <>
          {helpTopic && <HelpLink topic={helpTopic} />}
          <Button label={t(`failure.actions.${action}`)} onPress={() => runAction(action)} />
        </>
      }
    >
      {children}
    </OutcomeScreen>
  );
}
