import type { ReactElement } from 'react';
import { FlatList, type ScrollViewProps } from 'react-native';

import { useBottomPadding } from '@/hooks/useBottomPadding';
import type { HistoryEntry } from '@/services/storage/types';

import { HistoryRow } from './HistoryRow';

interface HistoryListProps extends Pick<ScrollViewProps, 'onScroll'> {
  entries: HistoryEntry[];
  header?: ReactElement;
  emptyState: ReactElement;
}

export function HistoryList({ entries, header, emptyState, onScroll }: HistoryListProps) {
  const paddingBottom = useBottomPadding();

  return (
    <FlatList
      data={entries}
      renderItem={({ item }) => <HistoryRow entry={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      onScroll={onScroll}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
