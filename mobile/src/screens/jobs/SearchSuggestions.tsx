import type { SearchSuggestion } from '@jobfinch/core/api';
import { foldText } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildCriteria } from './criteria';
import { Icon, type IconName } from '../../components/Icon';
import { RowGroup } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSearchSuggestions } from '../../data/jobs';
import { updateJobSearch, useJobSearchStore, type JobFilters } from '../../stores/jobSearch';
import { sizes, spacing } from '../../theme';

/** All of them fit above the keyboard of a small phone. */
const MAX_SUGGESTION_COUNT = 4;

const SUGGESTION_KINDS: Record<SearchSuggestion['kind'], { icon: IconName; note?: string }> = {
  title: { icon: 'search-outline' },
  skill: { icon: 'sparkles-outline', note: 'Skill' },
  company: { icon: 'business-outline', note: 'Company' },
};

function SearchMenu({
  label,
  entries,
  onSelect,
}: {
  label: string;
  entries: { text: string; icon: IconName; note?: string }[];
  onSelect: (text: string) => void;
}): ReactElement {
  return (
    <View role="menu" aria-label={label}>
      <RowGroup>
        {entries.map(({ text, icon, note }) => (
          <Touchable
            key={`${icon} ${text}`}
            role="menuitem"
            aria-label={text}
            onPress={() => onSelect(text)}
            style={styles.row}
          >
            <Icon name={icon} size={18} color="muted" />
            <Text numberOfLines={1} style={styles.text}>
              {text}
            </Text>
            {!!note && (
              <Text variant="caption" color="muted">
                {note}
              </Text>
            )}
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}

export function SearchSuggestions({
  query,
  filters,
  onSelect,
}: {
  query: string;
  filters: JobFilters;
  onSelect: (text: string) => void;
}): ReactElement | null {
  const { data: suggestions = [], isPaused } = useSearchSuggestions(buildCriteria(query, filters));
  const entries = suggestions
    .filter(({ text }) => foldText(text) !== foldText(query))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ text, kind }) => ({ text, ...SUGGESTION_KINDS[kind] }));
  return entries.length > 0 && !isPaused ? (
    <SearchMenu label="Suggestions" entries={entries} onSelect={onSelect} />
  ) : null;
}

export function RecentSearches({ onSelect }: { onSelect: (text: string) => void }): ReactElement | null {
  const recentSearches = useJobSearchStore((state) => state.recentSearches);
  if (recentSearches.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Recent searches"
        action={{
          label: 'Clear',
          accessibilityLabel: 'Clear recent searches',
          onPress: () => updateJobSearch({ recentSearches: [] }),
        }}
      />
      <SearchMenu
        label="Recent searches"
        entries={recentSearches.map((text) => ({ text, icon: 'time-outline' }))}
        onSelect={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
});
