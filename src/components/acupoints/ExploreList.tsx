import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { FlatList, StyleSheet, type TextInput, View } from 'react-native';

import { SectionLabel } from '@/components/common/SectionLabel';
import { spacing } from '@/config/theme';
import type { Acupoint, AcupointArea } from '@/content/acupoints';
import { useAcupointSections } from '@/hooks/useAcupointSections';
import type { ChangeFavorite } from '@/hooks/useFavoriteActions';

import { AcupointRow } from './AcupointRow';
import { AreaFilter } from './AreaFilter';
import { NoSearchResults } from './NoSearchResults';
import { SearchField } from './SearchField';

/** A section title or a row. SectionList would remount a row that moves to another section. */
type ListItem = string | Acupoint;

export function ExploreList({ onFavoriteChange }: { onFavoriteChange: ChangeFavorite }): ReactNode {
  const listRef = useRef<FlatList<ListItem>>(null);
  const searchFieldRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [area, setArea] = useState<AcupointArea | null>(null);
  const { sections, hasMatchesInOtherAreas } = useAcupointSections(query, area);
  useScrollToTop(listRef);

  function clearQuery(): void {
    searchFieldRef.current?.clear();
    setQuery('');
  }

  function resetFilters(): void {
    setArea(null);
    if (!hasMatchesInOtherAreas) clearQuery();
  }

  return (
    <FlatList
      ref={listRef}
      data={sections.flatMap(({ title, acupoints }) => [title, ...acupoints])}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel>{item}</SectionLabel>
        ) : (
          <AcupointRow acupoint={item} onFavoriteChange={onFavoriteChange} />
        )
      }
      ListHeaderComponent={
        <View style={styles.filters}>
          <SearchField
            ref={searchFieldRef}
            isClearable={query !== ''}
            onChangeText={setQuery}
            onClear={clearQuery}
          />
          <AreaFilter selectedArea={area} onSelect={setArea} />
        </View>
      }
      ListEmptyComponent={
        <NoSearchResults cause={hasMatchesInOtherAreas ? 'area' : 'query'} onReset={resetFilters} />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
  filters: { gap: spacing.xs },
});
