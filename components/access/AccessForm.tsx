import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/common/Button';
import { ChoiceGroup } from '@/components/common/ChoiceGroup';
import { DeleteSheet } from '@/components/common/DeleteSheet';
import { FormInput } from '@/components/common/FormInput';
import { Header, PageTitle } from '@/components/common/Header';
import { HelpLink } from '@/components/common/HelpLink';
import { Screen } from '@/components/common/Screen';
import { SheetHost } from '@/components/common/SheetHost';
import { Text } from '@/components/common/Text';
import type { AccessKey } from '@/core/card/types';
import { goBack } from '@/hooks/navigation';
import { useBackButton } from '@/hooks/useBackButton';
import { useFinishAccessSetup } from '@/hooks/useFinishAccessSetup';
import { useServices } from '@/providers/ServicesProvider';
import {
  ACCESS_METHODS,
  type AccessMethod,
  createAccessSchema,
  toAccessFormValues,
} from '@/services/forms/accessSchemas';

interface AccessFormProps {
  initialMethod: AccessMethod;
  savedKey?: AccessKey;
}

export function AccessForm({ initialMethod, savedKey }: AccessFormProps) {
  const { t } = useTranslation();
  const currentDate = useServices().clock.getCurrentDate();
  const finishSetup = useFinishAccessSetup();
  const [method, setMethod] = useState(initialMethod);
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, handleSubmit, clearErrors, formState } = useForm({
    resolver: zodResolver(createAccessSchema(method, currentDate)),
    defaultValues: toAccessFormValues(savedKey, currentDate),
  });

  useBackButton(formState.isDirty ? confirmDiscard : undefined);

  function confirmDiscard() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function selectMethod(nextMethod: AccessMethod) {
    clearErrors();
    setMethod(nextMethod);
  }

  const saveAccess = () => void handleSubmit((key) => finishSetup.runAction(key))();
  // A date needs no separator on a number pad: "01021990" is accepted too.
  const dateProps = {
    control,
    inputMode: 'decimal',
    placeholder: t('access.datePlaceholder'),
  } as const;
  const sheet = isConfirming && (
    <DeleteSheet
      title={t('access.discardTitle')}
      message={t('access.discardMessage')}
      confirmLabel={t('access.discard')}
      onConfirm={async () => goBack()}
      onClose={() => setIsConfirming(false)}
    />
  );

  return (
    <SheetHost sheet={sheet} isBackSwipeEnabled={!formState.isDirty}>
      <Screen
        isForm
        header={<Header onBack={formState.isDirty ? confirmDiscard : goBack} />}
        footer={
          <Button label={t('common.save')} isBusy={finishSetup.isPending} onPress={saveAccess} />
        }
      >
        <PageTitle title={t('access.manual')} />
        <ChoiceGroup
          label={t('access.methodGroup')}
          choices={ACCESS_METHODS.map((value) => ({ value, label: t(`access.methods.${value}`) }))}
          selectedValue={method}
          onSelect={selectMethod}
        />
        <Text variant="subtitle" tone="muted">
          {t(`access.hints.${method}`)}
        </Text>
        {method === 'details' && (
          <>
            <FormInput
              control={control}
              name="documentNumber"
              label={t('access.documentNumber')}
              autoCapitalize="characters"
            />
            <FormInput {...dateProps} name="birthDate" label={t('access.birthDate')} />
            <FormInput {...dateProps} name="expiryDate" label={t('access.expiryDate')} />
          </>
        )}
        {method === 'can' && (
          <FormInput control={control} name="can" label={t('access.can')} inputMode="numeric" />
        )}
        {method === 'mrz' && (
          <FormInput
            multiline
            control={control}
            name="mrz"
            label={t('access.mrz')}
            autoCapitalize="characters"
          />
        )}
        <HelpLink topic="codes" />
      </Screen>
    </SheetHost>
  );
}
