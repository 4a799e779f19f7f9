import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIsCompact } from '@/hooks/useIsCompact';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  onDigit(digit: string): void;
  onDelete(): void;
}

export function Keypad({ onDigit, onDelete }: KeypadProps) {
  const { t } = useTranslation();
  const heightClass = useIsCompact() ? 'min-h-12' : 'min-h-[66px]';
  const keyClass = `flex-1 items-center justify-center rounded-full active:bg-raised ${heightClass}`;

  function renderDigit(digit: string) {
    return (
      <Touchable key={digit} onPress={() => onDigit(digit)} className={keyClass}>
        <Text variant="keypad">{digit}</Text>
      </Touchable>
    );
  }

  return (
    <View>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} className="flex-row">
          {digits.map(renderDigit)}
        </View>
      ))}
      <View className="flex-row">
        <View className="flex-1" />
        {renderDigit('0')}
        <Touchable aria-label={t('pin.deleteDigit')} onPress={onDelete} className={keyClass}>
          <Icon icon={Delete} size={26} />
        </Touchable>
      </View>
    </View>
  );
}
