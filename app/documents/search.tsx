import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Input } from '@/components/common/Input';
import { HistoryList } from '@/components/home/HistoryList';
import { useHistory } from '@/hooks/useHistory';
import { searchHistory } from '@/services/historyEntries';

export default function SearchRoute() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const entries = useHistory().data;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchHistory(entries ?? [], deferredQuery),
    [entries, deferredQuery],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
      <Header title={t('home.recent')} />
      <View className="px-5 pb-2">
        <Input
          autoFocus
          label={t('home.search')}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <HistoryList
        entries={matches}
        emptyState={
          <EmptyState
            icon={Search}
            title={t('home.noMatchTitle')}
            message={t('home.noMatchMessage')}
          />
        }
      />
    </KeyboardAvoidingView>
  );
}
