import type { TrainingFormat, TrainingSummary } from '@jobfinch/core/api';
import { TRAINING_FORMAT_LABELS, truncateText } from '@jobfinch/core/format';
import { useState, type ReactElement } from 'react';

import { TrainingCard } from './TrainingCard';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabScreen } from '../../components/TabScreen';
import { invalidateTags } from '../../data/queryClient';
import { useTrainings } from '../../data/trainings';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { SkillSuggestions } from '../matches/SkillSuggestions';
import { TrainingMatchSection } from '../matches/TrainingMatchSection';

const FORMAT_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'online', label: TRAINING_FORMAT_LABELS.online },
  { value: 'classroom', label: TRAINING_FORMAT_LABELS.classroom },
] as const;

function renderTraining({ item }: { item: TrainingSummary }): ReactElement {
  return <TrainingCard training={item} />;
}

// A constant element, so that a keystroke in the search field does not re-render these cards.
const personalSections = (
  <>
    <TrainingMatchSection />
    <SkillSuggestions />
    <SectionHeader title="Starting soon" />
  </>
);

export function TrainingsScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [format, setFormat] = useState<TrainingFormat | 'all'>('all');
  const searchQuery = useDebouncedSearch(searchText);
  const query = useTrainings(searchQuery, format === 'all' ? [] : [format]);
  const isFiltered = searchQuery !== '' || format !== 'all';
  const hasTrainings = !!query.data?.pages[0]?.items.length;

  function clearFilters(): void {
    setSearchText('');
    setFormat('all');
  }

  function describeEmptyResult(): string {
    const subject = format === 'all' ? 'training' : `${TRAINING_FORMAT_LABELS[format].toLowerCase()} training`;
    return searchQuery ? `No ${subject} matches “${truncateText(searchQuery, 40)}”.` : `No ${subject} is planned yet.`;
  }

  return (
    <TabScreen
      icon="school"
      title="Trainings"
      controls={
        <>
          <SearchField
            label="Search trainings"
            placeholder="Topic, skill or provider"
            value={searchText}
            onChangeText={setSearchText}
          />
          <SegmentedControl label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
        </>
      }
    >
      <PagedList
        scrollResetKey={`${format} ${searchQuery}`}
        query={query}
        subject="trainings"
        renderItem={renderTraining}
        header={hasTrainings && !isFiltered && personalSections}
        onRefresh={() => invalidateTags('trainings', 'matching')}
        endText={isFiltered ? 'That’s every training for this search.' : 'That’s every training.'}
        empty={
          isFiltered ? (
            <EmptyState
              icon="search"
              title="No trainings found"
              message={describeEmptyResult()}
              action={{ label: 'Clear filters', onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              icon="school"
              title="No trainings yet"
              message="Online and classroom courses appear here as soon as they’re announced."
              action={{ label: 'Refresh', onPress: () => void query.refetch(), isBusy: query.isFetching }}
            />
          )
        }
      />
    </TabScreen>
  );
}
