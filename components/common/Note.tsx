import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

interface NoteProps {
  message: string;
  icon?: LucideIcon;
  /** A warning is red, and is announced. */
  isWarning?: boolean;
}

export function Note({ message, icon = Info, isWarning = false }: NoteProps) {
  useAnnouncement(isWarning ? message : undefined);

  return (
    <View
      role={isWarning ? 'alert' : undefined}
      className={`flex-row gap-2.5 rounded-note px-4 py-3 ${isWarning ? 'bg-error-tint' : 'bg-surface'}`}
    >
      <Icon
        icon={isWarning ? TriangleAlert : icon}
        color={isWarning ? 'error' : 'accent'}
        size={18}
      />
      <Text variant="chip" tone={isWarning ? 'foreground' : 'secondary'} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
