import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

const MIN_LABEL_CHOICE_WIDTH = 84;

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Renders an icon instead of the label. */
  renderIcon?(tone: Tone): ReactNode;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: Choice<Value>[];
  selectedValue: Value | undefined;
  onSelect(value: NoInfer<Value>): void;
}

/** A row of pills of which at most one is selected. It wraps when the text is large. */
export function ChoiceGroup<Value extends string>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceGroupProps<Value>) {
  const { fontScale } = useWindowDimensions();

  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => {
        const isSelected = choice.value === selectedValue;
        const tone = isSelected ? 'on-accent' : 'foreground';
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onSelect(choice.value)}
            className={`min-h-11 shrink grow items-center justify-center rounded-full px-1.5 py-1 ${isSelected ? 'bg-accent' : 'bg-chip'}`}
            style={{ flexBasis: choice.renderIcon ? 0 : MIN_LABEL_CHOICE_WIDTH * fontScale }}
          >
            {choice.renderIcon?.(tone) ?? (
              <Text variant="label" tone={tone} className="text-center">
                {choice.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
