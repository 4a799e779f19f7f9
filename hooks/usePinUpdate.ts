import { zodResolver } from '@hookform/resolvers/zod';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import type { TapOptions } from '@/services/card/types';
import {
  createPinUpdateSchema,
  pinSchema,
  pukSchema,
  textSecretSchema,
} from '@/services/forms/secretSchemas';

import { useOnBackground } from './useAppStateChange';
import { useCardOperation } from './useCardOperation';

const KINDS = {
  activate: { method: 'activateCertificates', secretSchema: textSecretSchema },
  changePin: { method: 'changePin', secretSchema: pinSchema },
  unblockPin: { method: 'unblockPin', secretSchema: pukSchema },
} as const;

export type PinUpdateKind = keyof typeof KINDS;

/** The form and the card operation behind Activate certificates, Change PIN and Unblock PIN. */
export function usePinUpdate(kind: PinUpdateKind) {
  const { card } = useServices();
  const operation = useCardOperation<void>();
  const [isTextSecret, setIsTextSecret] = useState(kind === 'activate');
  const [isLastTryConfirmed, setIsLastTryConfirmed] = useState(false);

  const { method, secretSchema } = KINDS[kind];
  const schema = createPinUpdateSchema(isTextSecret ? textSecretSchema : secretSchema);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { secret: '', newPin: '', repeatedPin: '' },
  });
  useOnBackground(() => {
    form.reset();
    operation.discardPendingStart();
  });

  /** The secrets leave the form as the tap starts, and a confirmation covers that one tap. */
  async function updatePin(secret: string, newPin: string, options: TapOptions) {
    const update = { secret: utf8ToBytes(secret), newPin: utf8ToBytes(newPin), isLastTryConfirmed };
    form.reset();
    setIsLastTryConfirmed(false);
    try {
      await card[method](update, options);
    } finally {
      update.secret.fill(0);
      update.newPin.fill(0);
    }
  }

  const submitForm = form.handleSubmit(({ secret, newPin }) => {
    Keyboard.dismiss();
    operation.startOperation((options) => updatePin(secret, newPin, options));
  });

  return {
    operation,
    control: form.control,
    isTextSecret,
    isLastTryConfirmed,
    submitForm: () => void submitForm(),
    toggleTextSecret() {
      form.resetField('secret');
      setIsTextSecret(!isTextSecret);
    },
    reopenForm(options: { isLastTryConfirmed: boolean }) {
      setIsLastTryConfirmed(options.isLastTryConfirmed);
      operation.clearOutcome();
    },
  };
}
