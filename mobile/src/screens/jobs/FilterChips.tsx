import type { CatalogItem } from '@jobfinch/core/api';
import { joinFacts } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { JOB_TYPE_CHOICES } from '../../components/ChoiceChips';
import { useCatalog } from '../../data/catalog';
import type { JobFilters } from '../../stores/jobSearch';
import { spacing } from '../../theme';

function FilterChip({
  title,
  choices = [],
  selectedIds,
  onPress,
}: {
  title: string;
  choices?: CatalogItem[];
  selectedIds: string[];
  onPress: () => void;
}): ReactElement {
  const isSelected = selectedIds.length > 0;
  const onlyName = selectedIds.length === 1 ? choices.find(({ id }) => id === selectedIds[0])?.name : undefined;
  return (
    <Chip
      label={onlyName ?? joinFacts(title, isSelected && `${selectedIds.length}`)}
      accessibilityLabel={isSelected ? `${title}: ${onlyName ?? `${selectedIds.length} selected`}` : title}
      isSelected={isSelected}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}

export function FilterChips({
  filters,
  onOpen,
}: {
  filters: JobFilters;
  onOpen: (group: keyof JobFilters) => void;
}): ReactElement {
  const industries = useCatalog('industries').data;
  const regions = useCatalog('regions').data;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        title="Industry"
        choices={industries}
        selectedIds={filters.industryIds}
        onPress={() => onOpen('industryIds')}
      />
      <FilterChip
        title="Region"
        choices={regions}
        selectedIds={filters.regionIds}
        onPress={() => onOpen('regionIds')}
      />
      <FilterChip title="Type" choices={JOB_TYPE_CHOICES} selectedIds={filters.types} onPress={() => onOpen('types')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.page },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
