import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';

import type { ScreenProps, StockPreview } from '../../app/routes';
import { NotPublishedState } from '../../components/NotPublishedState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { StockListSkeleton } from '../../components/StockListSkeleton';
import { useOpenStock } from '../../components/useOpenStock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  recentSearchesCleared,
  searchResultPicked,
  selectRecentCodes,
} from '../../store/recentSearchesSlice';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionLabel } from '../../ui/SectionLabel';
import { SearchField } from './SearchField';
import { buildSearchItems } from './searchItems';
import type { SearchItem } from './searchItems';
import { SearchResultRow } from './SearchResultRow';
import { useSearchIndex } from './useSearchIndex';

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation(['search', 'discover']);
  const dispatch = useAppDispatch();
  const openStock = useOpenStock();
  const compareCodes = route.params?.compareCodes;
  const recentCodes = useAppSelector(selectRecentCodes);
  const { index, date, query, isComplete } = useSearchIndex();
  const [text, setText] = useState('');
  const list = useRef<FlashListRef<SearchItem>>(null);
  const items = useMemo(
    () => buildSearchItems(index, { text, recentCodes, excludedCodes: compareCodes ?? [] }),
    [index, text, recentCodes, compareCodes],
  );

  const pickStock = useCallback(
    (stock: StockPreview) => {
      Keyboard.dismiss();
      dispatch(searchResultPicked(stock.code));
      if (compareCodes) navigation.popTo('Compare', { codes: [...compareCodes, stock.code] });
      else openStock(stock);
    },
    [compareCodes, dispatch, navigation, openStock],
  );

  function changeText(nextText: string): void {
    setText(nextText);
    list.current?.scrollToTop();
  }

  function renderItem({ item }: { item: SearchItem }): ReactElement {
    if (typeof item !== 'string') return <SearchResultRow row={item} onPress={pickStock} />;
    const clearButton = (
      <Button
        label={t('clearRecent')}
        variant="link"
        size="small"
        onPress={() => dispatch(recentSearchesCleared())}
      />
    );
    return (
      <SectionLabel label={t(`sections.${item}`)} trailing={item === 'recent' && clearButton} />
    );
  }

  function renderEmptyState(): ReactElement | null {
    if (!isComplete)
      return (
        <QueryFallback
          query={query}
          skeleton={<StockListSkeleton />}
          errorTitle={t('discover:errorTitle')}
        />
      );
    if (index.length === 0) return <NotPublishedState onRetry={query.refetch} />;
    if (text.trim() === '') return null;
    return (
      <EmptyState
        icon={SearchX}
        title={t('empty.title', { text: text.trim() })}
        message={t('empty.message')}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader>
        <SearchField
          label={t(compareCodes ? 'comparePrompt' : 'prompt')}
          text={text}
          onChange={changeText}
        />
      </ScreenHeader>
      <OfflineBanner query={query} date={date} />
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <List
          ref={list}
          data={items}
          renderItem={renderItem}
          getItemType={(item) => typeof item}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.code)}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          onRefresh={query.refetch}
          ListEmptyComponent={renderEmptyState()}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ results: { flex: 1 } });
