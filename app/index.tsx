import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { HistoryList } from '@/components/home/HistoryList';
import { HistoryPlaceholder } from '@/components/home/HistoryPlaceholder';
import { HomePanel } from '@/components/home/HomePanel';
import { useHistory } from '@/hooks/useHistory';

const MIN_SEARCHABLE_ENTRY_COUNT = 8;

export default function HomeRoute() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const entries = useHistory().data ?? [];

  const header = (
    <>
      <HomePanel />
      <View className="mt-1.5 min-h-11 flex-row items-center justify-between pl-5 pr-2">
        <Text role="heading" variant="subtitle" tone="muted" className="shrink">
          {t('home.recent')}
        </Text>
        {entries.length >= MIN_SEARCHABLE_ENTRY_COUNT && (
          <IconButton
            icon={Search}
            label={t('home.search')}
            onPress={() => router.navigate('/documents/search')}
          />
        )}
      </View>
    </>
  );

  return (
    <View className="flex-1 bg-background">
      <HistoryList
        entries={entries}
        header={header}
        emptyState={<HistoryPlaceholder />}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      />
      {/* Content scrolls under this strip rather than under the status bar's text. */}
      {isScrolled && (
        <View className="absolute inset-x-0 top-0 bg-background" style={{ height: insets.top }} />
      )}
    </View>
  );
}
