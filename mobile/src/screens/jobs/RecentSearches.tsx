import type { ReactElement } from 'react';

import { SearchMenu } from './SearchMenu';
import { SectionHeader } from '../../components/SectionHeader';
import { updateJobSearch, useJobSearchStore } from '../../stores/jobSearch';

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
