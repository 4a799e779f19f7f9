import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useHistory } from '@/hooks/useHistory';

const SKELETON_TITLE_WIDTHS = [180, 130, 160];

/** Replaces the rows of Home while they load, fail to load, or do not exist. */
export function HistoryPlaceholder() {
  const { t } = useTranslation();
  const { status, refetch } = useHistory();

  if (status === 'pending') {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} className="px-5">
        {SKELETON_TITLE_WIDTHS.map((width) => (
          <View key={width} className="flex-row items-center gap-3.5 py-2.5">
            <View className="h-12 w-12 rounded-full bg-raised" />
            <View className="gap-2">
              <View className="h-4 rounded-full bg-raised" style={{ width }} />
              <View className="h-3 w-24 rounded-full bg-surface" />
            </View>
          </View>
        ))}
      </View>
    );
  }
  if (status === 'error') {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('home.loadFailedTitle')}
        message={t('home.loadFailedMessage')}
      >
        <TextButton label={t('common.retry')} onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={FileText} title={t('home.emptyTitle')} message={t('home.emptyMessage')} />
  );
}
