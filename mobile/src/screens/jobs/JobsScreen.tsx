import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FilterChips } from './FilterChips';
import { FilterSheet, type FilterScope } from './FilterSheet';
import { JobResults } from './JobResults';
import { RecentSearches } from './RecentSearches';
import { SearchSuggestions } from './SearchSuggestions';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { TabScreen } from '../../components/TabScreen';
import { getSearchQuery, useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import type { TabScreenProps } from '../../navigation/types';
import { addRecentSearch, countFilters, updateJobSearch, useJobSearchStore } from '../../stores/jobSearch';
import { spacing } from '../../theme';

export function JobsScreen({ navigation }: TabScreenProps<'Jobs'>): ReactElement {
  const text = useJobSearchStore((state) => state.text);
  const filters = useJobSearchStore((state) => state.filters);
  const query = useDebouncedSearch(text);
  // It outlasts the field's focus: removing the suggestions on blur would move the card that is being tapped.
  const [isTyping, setIsTyping] = useState(false);
  const [focusCount, setFocusCount] = useState(0);
  const [filterScope, setFilterScope] = useState<FilterScope | null>(null);
  const filterCount = countFilters(filters);

  function submitSearch(searchText: string): void {
    const submittedQuery = getSearchQuery(searchText);
    if (submittedQuery) addRecentSearch(submittedQuery);
    updateJobSearch({ text: searchText });
    setIsTyping(false);
    Keyboard.dismiss();
  }

  function openFilters(scope: FilterScope): void {
    submitSearch(text);
    setFilterScope(scope);
  }

  // Opening a result counts as submitting the search.
  useEffect(
    () => (isTyping ? navigation.addListener('blur', () => submitSearch(text)) : undefined),
    [isTyping, navigation, text],
  );

  const suggestions = query ? (
    <SearchSuggestions query={query} filters={filters} onSelect={submitSearch} />
  ) : (
    <RecentSearches onSelect={submitSearch} />
  );

  return (
    <TabScreen
      icon="briefcase"
      title="Jobs"
      controls={
        <>
          <View style={styles.searchRow}>
            <View style={styles.searchField}>
              <SearchField
                label="Search jobs"
                placeholder="Title, skill or company"
                value={text}
                onFocus={() => {
                  setIsTyping(true);
                  setFocusCount(focusCount + 1);
                }}
                onChangeText={(changedText) => {
                  setIsTyping(true);
                  updateJobSearch({ text: changedText });
                }}
                onSubmitEditing={() => submitSearch(text)}
              />
            </View>
            <IconButton
              variant="outlined"
              icon="options-outline"
              label={filterCount > 0 ? `Filters, ${filterCount} selected` : 'Filters'}
              count={filterCount}
              onPress={() => openFilters('all')}
            />
          </View>
          <FilterChips filters={filters} onOpen={openFilters} />
        </>
      }
    >
      <JobResults query={query} filters={filters} suggestions={isTyping ? suggestions : null} focusCount={focusCount} />
      {filterScope && (
        <FilterSheet scope={filterScope} query={query} filters={filters} onClose={() => setFilterScope(null)} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
});
