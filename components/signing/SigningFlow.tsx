import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TapSheet } from '@/components/card/TapSheet';
import { FailureScreen } from '@/components/common/FailureScreen';
import { Header } from '@/components/common/Header';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { SheetHost } from '@/components/common/SheetHost';
import { DEFAULT_PLACEMENT } from '@/core/pdf/placement';
import type { Placement } from '@/core/pdf/types';
import { goBack } from '@/hooks/navigation';
import { useFileSelection } from '@/hooks/useFileSelection';
import { useSigningFlow } from '@/hooks/useSigningFlow';
import type { SigningRequest } from '@/providers/SigningRequestProvider';
import type { CardStep } from '@/services/card/types';

import { BatchResultScreen } from './BatchResultScreen';
import { FileListScreen } from './FileListScreen';
import { PinSheet } from './PinSheet';
import { PlacementScreen } from './PlacementScreen';
import { SignedScreen } from './SignedScreen';

const SIGNING_STEPS: CardStep[] = [
  'connecting',
  'secureChannel',
  'verifyingPin',
  'signing',
  'saving',
];

/** Sign and Batch sign: file list (batch only), placement, PIN, tap and result. */
export function SigningFlow({ mode, files }: SigningRequest) {
  const { t } = useTranslation();
  const selection = useFileSelection(files);
  const [isListShown, setIsListShown] = useState(mode === 'batch');
  const [placement, setPlacement] = useState<Placement>(DEFAULT_PLACEMENT);
  const flow = useSigningFlow(selection.readyFiles, placement);
  const failureHandlers = { onRetry: flow.openPinEntry, onDismiss: flow.dismissFailure };

  function renderResult() {
    const [firstJob] = flow.jobs;
    if (mode === 'batch' && firstJob) {
      return (
        <BatchResultScreen
          entries={selection.entries}
          jobs={flow.jobs}
          cardError={flow.cardError}
          {...failureHandlers}
        />
      );
    }
    if (firstJob?.status === 'signed') return <SignedScreen document={firstJob.document} />;
    const error = flow.cardError ?? firstJob?.error;
    return error && <FailureScreen error={error} {...failureHandlers} />;
  }

  function renderPreparation() {
    if (isListShown) {
      return <FileListScreen selection={selection} onContinue={() => setIsListShown(false)} />;
    }
    const [firstEntry] = selection.entries;
    if (mode === 'single' && firstEntry?.status === 'refused') {
      return <FailureScreen error={firstEntry.error} onRetry={goBack} onDismiss={goBack} />;
    }
    const [firstFile] = selection.readyFiles;
    if (!firstFile) {
      return (
        <Screen header={<Header title={t('placement.title')} />}>
          <LoadingState label={t('placement.inspecting')} />
        </Screen>
      );
    }
    return (
      <PlacementScreen
        files={selection.readyFiles}
        firstFile={firstFile}
        placement={placement}
        onChange={setPlacement}
        onBack={mode === 'batch' ? () => setIsListShown(true) : undefined}
        onContinue={() => flow.openPinEntry({ isLastTryConfirmed: false })}
      />
    );
  }

  function renderSheet() {
    if (flow.progress) {
      return <TapSheet steps={SIGNING_STEPS} progress={flow.progress} onCancel={flow.cancelTap} />;
    }
    return (
      flow.pinEntry && (
        <PinSheet
          files={flow.pendingFiles}
          isLastTry={flow.pinEntry.isLastTryConfirmed}
          onSubmit={(pin) => void flow.signWithPin(pin)}
          onClose={flow.closePinEntry}
        />
      )
    );
  }

  // The iOS back swipe leaves the whole flow, so it is allowed on the first screen only.
  const isFirstScreen = (mode === 'single' || isListShown) && flow.jobs.length === 0;
  return (
    <SheetHost sheet={renderSheet()} isBackSwipeEnabled={isFirstScreen}>
      {renderResult() ?? renderPreparation()}
    </SheetHost>
  );
}
