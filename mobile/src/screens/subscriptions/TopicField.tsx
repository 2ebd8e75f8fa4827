import { countCodePoints } from '@jobfinch/core/format';
import { getTopicKey, type Topic } from '@jobfinch/core/subscriptions';
import { useState, type ReactElement } from 'react';

import { RemovableChip } from './RemovableChip';
import { Banner } from '../../components/Banner';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldGroup } from '../../components/FieldGroup';
import { playSelectionHaptic } from '../../components/haptics';
import { SearchField } from '../../components/SearchField';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useTopicSearch } from '../../data/subscriptions';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { radius } from '../../theme';

const TOPIC_ICONS = { skill: 'sparkles-outline', category: 'pricetag-outline', company: 'business-outline' } as const;

function TopicResults({
  query,
  isSelectable,
  onSelect,
}: {
  query: string;
  isSelectable: (topic: Topic) => boolean;
  onSelect: (topic: Topic) => void;
}): ReactElement {
  const { data, isPaused, isError, refetch } = useTopicSearch(query);
  if (isPaused) return <Banner tone="amber" icon="cloud-offline-outline" message="Connect to search." />;
  if (isError) {
    const action = { label: 'Retry', onPress: () => void refetch() };
    return <Banner tone="red" icon="alert-circle-outline" message="Couldn’t search." action={action} />;
  }
  if (!data) {
    return (
      <SkeletonGroup>
        <Skeleton width="60%" height={36} borderRadius={radius.pill} />
      </SkeletonGroup>
    );
  }

  // One letter finds only a skill of that name, such as C or R.
  const isOneLetter = countCodePoints(query) === 1;
  const results = data.filter((topic) => isSelectable(topic) && (!isOneLetter || topic.kind === 'skill'));
  if (results.length === 0) {
    return (
      <Text variant="caption" color="muted" accessibilityLiveRegion="polite">
        {isOneLetter ? 'Keep typing to search.' : `Nothing to add for “${query}”.`}
      </Text>
    );
  }
  return (
    <ChipGroup label="Search results">
      {results.map((topic) => (
        <Chip
          key={getTopicKey(topic)}
          label={topic.name}
          accessibilityLabel={`Add ${topic.kind} ${topic.name}`}
          icon={TOPIC_ICONS[topic.kind]}
          trailingIcon="add"
          onPress={() => onSelect(topic)}
        />
      ))}
    </ChipGroup>
  );
}

/** The selected topics, and one search field that adds companies, skills and categories. */
export function TopicField({
  topics,
  onChange,
  isCompanyOnly,
}: {
  topics: Topic[];
  onChange: (topics: Topic[]) => void;
  isCompanyOnly: boolean;
}): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedSearch(searchText, 1);
  const selectedKeys = topics.map(getTopicKey);
  const label = isCompanyOnly ? 'Companies' : 'Companies, skills and categories';

  function isSelectable(topic: Topic): boolean {
    return !selectedKeys.includes(getTopicKey(topic)) && (!isCompanyOnly || topic.kind === 'company');
  }

  function addTopic(topic: Topic): void {
    playSelectionHaptic();
    onChange([...topics, topic]);
    setSearchText('');
  }

  return (
    <FieldGroup label={label}>
      <ChipGroup label={label}>
        {topics.map((topic) => (
          <RemovableChip
            key={getTopicKey(topic)}
            label={topic.name}
            icon={TOPIC_ICONS[topic.kind]}
            onRemove={() => onChange(topics.filter((other) => other !== topic))}
          />
        ))}
      </ChipGroup>
      <SearchField
        label={`Search ${label.toLowerCase()}`}
        placeholder={isCompanyOnly ? 'Add a company' : 'Company, skill or category'}
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchText !== '' && query !== '' && (
        <TopicResults query={query} isSelectable={isSelectable} onSelect={addTopic} />
      )}
    </FieldGroup>
  );
}
