import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { PullToRefresh } from '@/components/ScreenScrollView';
import { SearchField } from '@/components/SearchField';
import { useTheme } from '@/hooks/use-theme';
import { getLanguage } from '@/services/i18n';

import { searchCountries } from '../country-search';

interface CountryListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** Precedes the rows until a query is typed. */
  header?: ReactElement;
  emptyState: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

/** A search field above `items`, which are ordered by the name of their country. */
export function CountryList<Item extends { countryCode: string }>(props: CountryListProps<Item>) {
  const { items, renderRow, header, emptyState, onRefresh } = props;
  const { tw } = useTheme();
  const { t } = useTranslation();
  const language = getLanguage();
  const [query, setQuery] = useState('');
  const matchingItems = useMemo(() => searchCountries(items, query, language), [items, query, language]);
  return (
    <>
      <View style={tw`px-4 pb-3 pt-1`}>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('rules.search')} />
      </View>
      <FlashList
        data={matchingItems}
        keyExtractor={({ countryCode }) => countryCode}
        renderItem={({ item }) => <Card style={tw`mb-2`}>{renderRow(item)}</Card>}
        ListHeaderComponent={query === '' ? header : null}
        ListEmptyComponent={emptyState}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={tw`px-4 pb-6`}
      />
    </>
  );
}
