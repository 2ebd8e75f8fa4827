import { formatCount, joinFacts } from '@jobfinch/core/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildCriteria } from './criteria';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CatalogChips } from '../../components/CatalogChips';
import { ChoiceChips, JOB_TYPE_CHOICES } from '../../components/ChoiceChips';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { countCachedJobs, useJobCount } from '../../data/jobs';
import { EMPTY_FILTERS, updateJobSearch, type JobFilters } from '../../stores/jobSearch';
import { spacing } from '../../theme';

/** The filter button opens every group; a filter chip opens its own group first and in full. */
export type FilterScope = keyof JobFilters | 'all';

const GROUP_ORDER: (keyof JobFilters)[] = ['types', 'regionIds', 'industryIds'];

/** Edits a copy of `filters`, which takes effect on Apply. */
export function FilterSheet({
  scope,
  query,
  filters,
  onClose,
}: {
  scope: FilterScope;
  query: string;
  filters: JobFilters;
  onClose: () => void;
}): ReactElement {
  const [draft, setDraft] = useState(filters);
  // Counted once, so that no chip moves while the sheet is open.
  const [regionCounts] = useState(() => countCachedJobs(query, 'regionId'));
  const [industryCounts] = useState(() => countCachedJobs(query, 'industryId'));
  const { data: jobCount } = useJobCount(buildCriteria(query, draft));
  // The expanded group comes first, so that the keyboard cannot cover its search field.
  const [activeScope, setActiveScope] = useState(scope);
  const groupOrder =
    activeScope === 'all' ? GROUP_ORDER : [activeScope, ...GROUP_ORDER.filter((group) => group !== activeScope)];

  function getExpansionProps(group: keyof JobFilters): { isExpanded: boolean; onToggleExpanded?: () => void } {
    if (group !== activeScope) return { isExpanded: false, onToggleExpanded: () => setActiveScope(group) };
    return { isExpanded: true, onToggleExpanded: group === scope ? undefined : () => setActiveScope(scope) };
  }

  const groups: Record<keyof JobFilters, ReactElement> = {
    types: (
      <View key="types" style={styles.group}>
        <SectionHeader variant="cardTitle" title="Job type" />
        <ChoiceChips
          label="Job type"
          choices={JOB_TYPE_CHOICES}
          selectedIds={draft.types}
          onChange={(types) => setDraft({ ...draft, types })}
        />
      </View>
    ),
    regionIds: (
      <CatalogChips
        key="regions"
        catalog="regions"
        title="Region"
        jobCounts={regionCounts}
        {...getExpansionProps('regionIds')}
        selectedIds={draft.regionIds}
        onChange={(regionIds) => setDraft({ ...draft, regionIds })}
      />
    ),
    industryIds: (
      <CatalogChips
        key="industries"
        catalog="industries"
        title="Industry"
        jobCounts={industryCounts}
        {...getExpansionProps('industryIds')}
        selectedIds={draft.industryIds}
        onChange={(industryIds) => setDraft({ ...draft, industryIds })}
      />
    ),
  };

  function applyFilters(appliedFilters: JobFilters): void {
    updateJobSearch({ filters: appliedFilters });
    onClose();
  }

  return (
    <Sheet
      isOpen
      title="Filters"
      scrollResetKey={activeScope}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Clear" onPress={() => applyFilters(EMPTY_FILTERS)} />
          <Button
            label={joinFacts('Apply', jobCount !== undefined && formatCount(jobCount, 'job'))}
            onPress={() => applyFilters(draft)}
          />
        </ButtonRow>
      }
    >
      {groupOrder.map((group) => groups[group])}
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
