import { zodResolver } from '@hookform/resolvers/zod';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import { Badge } from '@/components/common/Badge';
import { Button, TextButton } from '@/components/common/Button';
import { FormInput } from '@/components/common/FormInput';
import { Note } from '@/components/common/Note';
import { Sheet, SheetTitle } from '@/components/common/Sheet';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@/constants/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOnBackground } from '@/hooks/useAppStateChange';
import { useKeypadBuffer } from '@/hooks/useKeypadBuffer';
import { useScreenshotBlock } from '@/hooks/useScreenshotBlock';
import { textSecretSchema } from '@/services/forms/secretSchemas';
import type { PickedFile } from '@/services/interfaces';

import { Keypad } from './Keypad';

interface PinSheetProps {
  files: PickedFile[];
  isLastTry: boolean;
  /** The receiver owns `pin`, and wipes it. */
  onSubmit(pin: Uint8Array): void;
  onClose(): void;
}

export function PinSheet({ files, isLastTry, onSubmit, onClose }: PinSheetProps) {
  const { t } = useTranslation();
  const [isText, setIsText] = useState(false);
  useScreenshotBlock();
  useAnnouncement(t('pin.title'));

  const onlyFileName = files.length === 1 ? files[0]?.fileName : undefined;
  const Entry = isText ? TextEntry : KeypadEntry;
  return (
    <Sheet hasSecret onClose={onClose}>
      <Badge
        isSingleLine
        icon={FileText}
        label={onlyFileName ?? t('common.documentCount', { count: files.length })}
      />
      <SheetTitle title={t('pin.title')} subtitle={t('pin.subtitle')} />
      {isLastTry && <Note isWarning message={t('pin.lastTry')} />}
      <Entry onSubmit={onSubmit} onSwitch={() => setIsText(!isText)} />
    </Sheet>
  );
}

interface EntryProps extends Pick<PinSheetProps, 'onSubmit'> {
  onSwitch(): void;
}

function KeypadEntry({ onSubmit, onSwitch }: EntryProps) {
  const { t } = useTranslation();
  const buffer = useKeypadBuffer();
  useOnBackground(buffer.clearDigits);

  return (
    <View className="gap-1">
      <View
        accessible
        role="img"
        aria-label={t('pin.enteredCount', { length: buffer.length })}
        aria-live="polite"
        className="h-8 flex-row items-center justify-center gap-4"
      >
        {Array.from({ length: Math.max(buffer.length, MIN_PIN_LENGTH) }, (_, index) => (
          <View
            key={index}
            className={`h-3.5 w-3.5 rounded-full border-[1.5px] ${index < buffer.length ? 'border-accent bg-accent' : 'border-outline'}`}
          />
        ))}
      </View>
      {buffer.hasOverflowed && (
        <Note isWarning message={t('pin.tooLong', { max: MAX_PIN_LENGTH })} />
      )}
      <Keypad onDigit={buffer.appendDigit} onDelete={buffer.deleteDigit} />
      <TextButton label={t('pin.useText')} onPress={onSwitch} />
      <Button
        label={t('pin.submit')}
        isDisabled={buffer.length < MIN_PIN_LENGTH}
        onPress={() => onSubmit(buffer.takePin())}
      />
    </View>
  );
}

const textPinSchema = z.object({ pin: textSecretSchema });

function TextEntry({ onSubmit, onSwitch }: EntryProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(textPinSchema), defaultValues: { pin: '' } });
  useOnBackground(() => form.reset());

  const submitPin = () => void form.handleSubmit(({ pin }) => onSubmit(utf8ToBytes(pin)))();
  return (
    <View className="gap-1">
      <FormInput
        autoFocus
        isInSheet
        isSecret
        control={form.control}
        name="pin"
        label={t('pin.label')}
      />
      <TextButton label={t('pin.useDigits')} onPress={onSwitch} />
      <Button label={t('pin.submit')} onPress={submitPin} />
    </View>
  );
}
