import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Button } from './Button';
import { IconDisc } from './Icon';
import { Sheet, SheetTitle } from './Sheet';

interface DeleteSheetProps {
  title: string;
  message: string;
  confirmLabel?: string;
  onConfirm(): Promise<void>;
  onClose(): void;
}

/** Asks before a deletion. It stays open if the deletion fails. */
export function DeleteSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: DeleteSheetProps) {
  const { t } = useTranslation();
  const deletion = useAsyncAction(onConfirm);
  useAnnouncement(title);

  return (
    <Sheet onClose={onClose}>
      <View className="items-center pt-2">
        <IconDisc icon={Trash} color="error" />
      </View>
      <SheetTitle title={title} subtitle={message} />
      <View className="gap-2.5 pt-3">
        <Button
          variant="destructive"
          label={confirmLabel ?? t('common.delete')}
          isBusy={deletion.isPending}
          onPress={deletion.runAction}
        />
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
