import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ValidationKey } from '@/services/forms/fields';

import { Input, type InputProps } from './Input';

interface FormInputProps<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** An Input bound to a form field, with the schema's error translated. An invalid one takes the focus. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormInputProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const errorKey = fieldState.error?.message as ValidationKey | undefined;

  return (
    <Input
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={errorKey && t(`validation.${errorKey}`)}
      {...props}
    />
  );
}
