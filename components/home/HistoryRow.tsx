import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileRow } from '@/components/common/FileRow';
import { formatRecentDate, joinDetails } from '@/locales/formatters';
import { useServices } from '@/providers/ServicesProvider';
import { getDisplayName } from '@/services/historyEntries';
import type { HistoryEntry } from '@/services/storage/types';

export const HistoryRow = memo(function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();

  const detail =
    entry.status === 'available'
      ? joinDetails(
          formatRecentDate(i18n, new Date(entry.document.signedAt), clock.getCurrentDate()),
          t('common.pageCount', { count: entry.document.pageCount }),
        )
      : t(`document.${entry.status}`);

  return (
    <View className="px-5">
      <FileRow
        fileName={getDisplayName(entry) ?? t('document.unreadableName')}
        detail={detail}
        state={entry.status === 'available' ? 'signed' : 'failed'}
        onPress={() => router.navigate({ pathname: '/documents/[id]', params: { id: entry.id } })}
      />
    </View>
  );
});
