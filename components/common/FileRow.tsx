import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, RowIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STATES = {
  unsigned: { icon: FileText, iconColor: 'foreground', detailTone: 'muted' },
  signed: { icon: FileCheck, iconColor: 'accent', detailTone: 'muted' },
  failed: { icon: FileX, iconColor: 'error', detailTone: 'error' },
} as const;

const ROW_CLASS = 'flex-row items-center gap-3.5 py-2.5';

interface FileRowProps {
  fileName: string;
  detail: string;
  state: keyof typeof STATES;
  accessory?: ReactNode;
  onPress?(): void;
}

export function FileRow({ fileName, detail, state, accessory, onPress }: FileRowProps) {
  const { icon, iconColor, detailTone } = STATES[state];
  const content = (
    <>
      <RowIcon icon={icon} color={iconColor} />
      <View accessible={!onPress} className="flex-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {fileName}
        </Text>
        <Text variant="subtitle" tone={detailTone}>
          {detail}
        </Text>
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} className={ROW_CLASS}>
      {content}
      <Icon icon={ChevronRight} color="muted" size={20} />
    </Touchable>
  ) : (
    <View className={ROW_CLASS}>
      {content}
      {accessory}
    </View>
  );
}
