import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, TextButton } from '@/components/common/Button';
import { FailureScreen } from '@/components/common/FailureScreen';
import { FormInput } from '@/components/common/FormInput';
import { Header, PageTitle } from '@/components/common/Header';
import { HelpLink } from '@/components/common/HelpLink';
import { Note } from '@/components/common/Note';
import { OutcomeScreen } from '@/components/common/OutcomeScreen';
import { Screen } from '@/components/common/Screen';
import { SheetHost } from '@/components/common/SheetHost';
import { goBack } from '@/hooks/navigation';
import { type PinUpdateKind, usePinUpdate } from '@/hooks/usePinUpdate';
import { useScreenshotBlock } from '@/hooks/useScreenshotBlock';
import type { CardStep } from '@/services/card/types';

import { TapSheet } from './TapSheet';

const UPDATE_STEPS: CardStep[] = ['connecting', 'secureChannel', 'verifyingPin', 'updatingPin'];

/** A card service that sets a new PIN after the card accepts an existing secret. */
export function PinUpdateFlow({ kind }: { kind: PinUpdateKind }) {
  const { t } = useTranslation();
  const update = usePinUpdate(kind);
  const { state, progress, cancelTap, clearOutcome } = update.operation;
  useScreenshotBlock();

  return (
    <SheetHost
      sheet={progress && <TapSheet steps={UPDATE_STEPS} progress={progress} onCancel={cancelTap} />}
    >
      {state.status === 'idle' && <PinUpdateForm kind={kind} update={update} />}
      {state.status === 'failed' && (
        <FailureScreen error={state.error} onRetry={update.reopenForm} onDismiss={clearOutcome} />
      )}
      {state.status === 'succeeded' && (
        <OutcomeScreen
          icon={Check}
          tone="accent"
          title={t(`card.${kind}.successTitle`)}
          message={t('card.successMessage')}
          footer={<Button label={t('common.done')} onPress={goBack} />}
        />
      )}
    </SheetHost>
  );
}

interface PinUpdateFormProps {
  kind: PinUpdateKind;
  update: ReturnType<typeof usePinUpdate>;
}

function PinUpdateForm({ kind, update }: PinUpdateFormProps) {
  const { t } = useTranslation();
  const { control, isTextSecret } = update;
  const textModeLabel = t(kind === 'unblockPin' ? 'card.unblockPin.useText' : 'pin.useText');

  return (
    <Screen
      isForm
      header={<Header />}
      footer={<Button label={t('common.continue')} onPress={update.submitForm} />}
    >
      <PageTitle title={t(`card.${kind}.title`)} subtitle={t(`card.${kind}.subtitle`)} />
      {update.isLastTryConfirmed && <Note isWarning message={t('pin.lastTry')} />}
      {kind === 'activate' && <Note icon={Mail} message={t('card.activate.note')} />}
      <View>
        <FormInput
          isSecret
          control={control}
          name="secret"
          label={t(`card.${kind}.secret`)}
          inputMode={isTextSecret ? 'text' : 'numeric'}
        />
        {kind !== 'activate' && (
          <View className="-mb-2 -ml-2 self-start">
            <TextButton
              label={isTextSecret ? t('pin.useDigits') : textModeLabel}
              onPress={update.toggleTextSecret}
            />
          </View>
        )}
      </View>
      <FormInput
        isSecret
        control={control}
        name="newPin"
        label={t('card.newPin')}
        placeholder={t('card.newPinHint')}
        inputMode="numeric"
      />
      <FormInput
        isSecret
        control={control}
        name="repeatedPin"
        label={t('card.repeatPin')}
        inputMode="numeric"
      />
      <HelpLink topic="codes" />
    </Screen>
  );
}
