import type { CatalogItem } from '@jobfinch/core/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkillOptions } from './SkillOptions';
import { Banner } from '../../../components/Banner';
import { SearchField } from '../../../components/SearchField';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useCatalogSearch } from '../../../data/catalog';
import { useDebouncedSearch } from '../../../hooks/useDebouncedSearch';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { radius, sizes, spacing } from '../../../theme';

// Some skills have a one-letter name, such as C and R.
const MIN_QUERY_LENGTH = 1;
const MAX_QUERY_LENGTH = 150;

export function SkillSearch({ cvSkills }: { cvSkills: CatalogItem[] }): ReactElement {
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const searchTerm = useDebouncedSearch(text, MIN_QUERY_LENGTH);
  const { data: skills, isError, isPaused, isPlaceholderData, refetch } = useCatalogSearch('skills', searchTerm);

  function suggestSkill(): void {
    navigation.navigate('Contact', { topic: 'suggest_skill', body: `Please add this skill: ${searchTerm}` });
  }

  function renderResults(): ReactElement {
    if (isPaused) return <Banner tone="amber" icon="cloud-offline-outline" message="Connect to search for skills." />;
    if (isError) {
      const action = { label: 'Retry', onPress: () => void refetch() };
      return <Banner tone="red" icon="alert-circle-outline" message="Couldn’t search for skills." action={action} />;
    }
    if (skills?.length) {
      return <SkillOptions label="Search results" skills={skills} cvSkills={cvSkills} onAdded={() => setText('')} />;
    }
    if (skills && !isPlaceholderData) {
      const action = { label: 'Suggest this skill', onPress: suggestSkill };
      return <Banner tone="gray" icon="search-outline" message={`No skill matches “${searchTerm}”.`} action={action} />;
    }
    return (
      <SkeletonGroup>
        <Skeleton width="60%" height={sizes.touchTarget} borderRadius={radius.pill} />
      </SkeletonGroup>
    );
  }

  return (
    <View style={styles.search}>
      <SearchField
        label="Search skills"
        placeholder="Search skills, such as Excel"
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
      />
      {text.trim() !== '' && renderResults()}
    </View>
  );
}

const styles = StyleSheet.create({ search: { gap: spacing.sm } });
