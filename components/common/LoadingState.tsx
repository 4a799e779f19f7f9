import { View } from 'react-native';

import { Spinner } from './Spinner';
import { Text } from './Text';

export function LoadingState({ label }: { label: string }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="grow items-center justify-center gap-4"
    >
      <Spinner size={40} />
      <Text variant="subtitle" tone="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
