import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/common/Button';
import { getFailureAppearance } from '@/components/common/failureAppearance';
import { FailureScreen } from '@/components/common/FailureScreen';
import { OutcomeScreen } from '@/components/common/OutcomeScreen';
import { getFailureAction } from '@/constants/failureActions';
import type { AppError } from '@/core/errors';
import { goHome } from '@/hooks/navigation';
import { isSigned } from '@/hooks/signingFlowReducer';
import { type FailureHandlers, useFailureAction } from '@/hooks/useFailureAction';
import type { SelectedFile } from '@/hooks/useFileSelection';
import { useSharing } from '@/hooks/useSharing';
import { formatError } from '@/locales/formatters';
import type { SignJob } from '@/services/signing/types';

import { JobList } from './JobList';

interface BatchResultScreenProps extends FailureHandlers {
  entries: SelectedFile[];
  jobs: SignJob[];
  cardError?: AppError;
}

export function BatchResultScreen({
  entries,
  jobs,
  cardError,
  ...handlers
}: BatchResultScreenProps) {
  const { t, i18n } = useTranslation();
  const { shareDocuments } = useSharing();
  const runAction = useFailureAction(handlers);

  const jobList = <JobList entries={entries} jobs={jobs} />;
  const signedFileNames = jobs.filter(isSigned).map((job) => job.document.outputFileName);
  const error = cardError ?? jobs.find((job) => job.status === 'failed')?.error;
  if (error && signedFileNames.length === 0) {
    return (
      <FailureScreen error={error} {...handlers}>
        {jobList}
      </FailureScreen>
    );
  }

  const title = t('result.batchTitle', {
    signedCount: signedFileNames.length,
    fileCount: entries.length,
  });
  const shareAll = { label: t('result.shareAll'), onPress: () => shareDocuments(signedFileNames) };
  const doneButton = <Button variant="secondary" label={t('common.done')} onPress={goHome} />;
  if (!error) {
    const footer = (
      <>
        <Button icon={Share} {...shareAll} />
        {doneButton}
      </>
    );
    return (
      <OutcomeScreen
        icon={Check}
        tone="accent"
        title={title}
        message={t('tap.canRemove')}
        footer={footer}
      >
        {jobList}
      </OutcomeScreen>
    );
  }

  const action = cardError ? getFailureAction(cardError) : 'retry';
  const footer = (
    <>
      <Button
        icon={action === 'retry' ? RotateCw : undefined}
        label={action === 'retry' ? t('result.retryFailed') : t(`failure.actions.${action}`)}
        onPress={() => runAction(action)}
      />
      <ButtonRow>
        <Button variant="secondary" {...shareAll} />
        {doneButton}
      </ButtonRow>
    </>
  );
  return (
    <OutcomeScreen
      {...getFailureAppearance(error.code)}
      title={title}
      message={t('result.partial', { cause: formatError(i18n, error).title })}
      footer={footer}
    >
      {jobList}
    </OutcomeScreen>
  );
}
