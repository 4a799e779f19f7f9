import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { COLORS, FONT_FAMILIES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, Text } from './Text';

export interface InputProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  error?: string;
  /** Masks the text, and offers to show it. */
  isSecret?: boolean;
  isInSheet?: boolean;
  ref?(field: Pick<TextInput, 'focus'> | null | undefined): void;
}

export function Input({ label, error, isSecret = false, isInSheet, ...props }: InputProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);

  const Field = isInSheet ? BottomSheetTextInput : TextInput;
  const focusClass = isFocused ? 'border-accent' : 'border-outline';
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="subtitle" tone="secondary">
        {label}
      </Text>
      <View
        className={`flex-row items-center rounded-field border bg-input pr-2 ${error ? 'border-error' : focusClass}`}
      >
        <Field
          aria-label={label}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          importantForAutofill="no"
          spellCheck={false}
          cursorColor={COLORS.accent}
          selectionColor={COLORS.accent}
          placeholderTextColor={COLORS.muted}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={isSecret && !isRevealed}
          style={[styles.field, props.multiline && styles.multilineField]}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hideSecret' : 'common.showSecret', { label })}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error && (
        <Text role="alert" variant="caption" tone="error">
          {error}
        </Text>
      )}
    </View>
  );
}

// BottomSheetTextInput takes no class names. The border of the wrapper shows the focus.
const styles = StyleSheet.create({
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: 60,
    paddingLeft: 16,
    color: COLORS.foreground,
    fontFamily: FONT_FAMILIES.sora,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineField: {
    minHeight: 132,
    paddingVertical: 16,
    fontSize: 13,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
