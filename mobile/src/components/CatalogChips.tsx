import { foldText, formatNumber } from '@jobfinch/core/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from './Banner';
import { ChoiceChips } from './ChoiceChips';
import { SearchField } from './SearchField';
import { SectionHeader } from './SectionHeader';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { Text } from './Text';
import { useCatalog, type ListedCatalog } from '../data/catalog';
import { radius, spacing } from '../theme';

const COLLAPSED_ITEM_COUNT = 6;
const EXPANDED_ITEM_COUNT = 40;
const MIN_SEARCHABLE_ITEM_COUNT = 12;

/** A titled multi-select over a catalog: its first entries, and "All N" for the rest. */
export function CatalogChips({
  catalog,
  title,
  titleVariant = 'cardTitle',
  selectedIds,
  onChange,
  isExpanded,
  onToggleExpanded,
  jobCounts = {},
}: {
  catalog: ListedCatalog;
  title: string;
  titleVariant?: 'cardTitle' | 'label';
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  isExpanded: boolean;
  /** Adds the "All N" or "Show fewer" action. */
  onToggleExpanded?: () => void;
  /** Jobs by entry id. The collapsed list shows the entries with the most. */
  jobCounts?: Record<string, number>;
}): ReactElement {
  const { data: items = [], isPending, isLoadingError, isPaused, refetch } = useCatalog(catalog);
  const [searchText, setSearchText] = useState('');

  const isSearchable = isExpanded && items.length >= MIN_SEARCHABLE_ITEM_COUNT;
  const searchTerm = isSearchable ? foldText(searchText.trim()) : '';
  const matches = searchTerm ? items.filter((item) => foldText(item.name).includes(searchTerm)) : items;
  const listedItems = isExpanded
    ? matches.slice(0, EXPANDED_ITEM_COUNT)
    : [...items]
        .sort((first, second) => (jobCounts[second.id] ?? 0) - (jobCounts[first.id] ?? 0))
        .slice(0, COLLAPSED_ITEM_COUNT);
  const otherSelectedItems = items.filter((item) => selectedIds.includes(item.id) && !listedItems.includes(item));
  const unlistedCount = matches.length - listedItems.length;
  const toggleLabel = isExpanded ? 'Show fewer' : `All ${formatNumber(items.length)}`;
  const toggleAction = onToggleExpanded && {
    label: toggleLabel,
    accessibilityLabel: `${toggleLabel} ${catalog}`,
    onPress: onToggleExpanded,
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        variant={titleVariant}
        action={items.length > COLLAPSED_ITEM_COUNT ? toggleAction : undefined}
      />
      {isPending && isPaused && (
        <Banner tone="amber" icon="cloud-offline-outline" message={`Connect to see ${catalog}.`} />
      )}
      {isPending && !isPaused && (
        <SkeletonGroup>
          <Skeleton height={36} borderRadius={radius.pill} />
        </SkeletonGroup>
      )}
      {isLoadingError && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          message={`Couldn’t load ${catalog}.`}
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            label={`Search ${catalog}`}
            placeholder={`Search ${catalog}`}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <ChoiceChips
        label={title}
        choices={[...listedItems, ...otherSelectedItems]}
        selectedIds={selectedIds}
        onChange={onChange}
      />
      {isSearchable && matches.length === 0 && (
        <Text variant="caption" color="muted">{`No ${catalog} match “${searchText.trim()}”.`}</Text>
      )}
      {isSearchable && unlistedCount > 0 && (
        <Text variant="caption" color="muted">{`Search to find the other ${formatNumber(unlistedCount)}.`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs }, search: { marginTop: spacing.xs } });
