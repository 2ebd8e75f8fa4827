import type { CoverLetter, JobDetail } from '@jobfinch/core/api';
import { Fragment, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ListRow, RadioRow, RowGroup } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useTheme } from '../../theme';

const ICON_SIZE = 24;

export function LetterPicker({
  letters,
  isFetching,
  onRetry,
  job,
  selectedId,
  onSelect,
}: {
  letters: CoverLetter[] | undefined;
  isFetching: boolean;
  onRetry: () => void;
  job: JobDetail;
  selectedId: number | undefined;
  onSelect: (letterId: number | undefined) => void;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title="Cover letter" variant="cardTitle" />
      <RowGroup>
        <View role="radiogroup" aria-label="Cover letter">
          <RadioRow title="No cover letter" isSelected={selectedId === undefined} onPress={() => onSelect(undefined)} />
          {letters?.map(({ id, title, excerpt }) => (
            <Fragment key={id}>
              <Divider />
              <RadioRow title={title} subtitle={excerpt} isSelected={id === selectedId} onPress={() => onSelect(id)} />
            </Fragment>
          ))}
        </View>
        {!letters && <LettersPlaceholder isFetching={isFetching} onRetry={onRetry} />}
        <ListRow
          leading={<Icon name="add-circle-outline" size={ICON_SIZE} color="accent" />}
          title="Write a new letter"
          titleColor="accent"
          hasChevron={false}
          onPress={() =>
            navigation.navigate('CoverLetterEditor', {
              returnToJobId: job.id,
              suggestedTitle: `${job.title} at ${job.company.name}`,
            })
          }
        />
      </RowGroup>
    </>
  );
}

function LettersPlaceholder({ isFetching, onRetry }: { isFetching: boolean; onRetry: () => void }): ReactElement {
  const { colors } = useTheme();
  if (isFetching) {
    return (
      <ListRow
        leading={<ActivityIndicator aria-hidden size={ICON_SIZE} color={colors.muted} />}
        title="Loading your letters…"
        titleColor="muted"
      />
    );
  }
  return (
    <ListRow
      leading={<Icon name="alert-circle-outline" size={ICON_SIZE} color="amber" />}
      title="Couldn’t load your letters"
      titleColor="amber"
      control={<Button variant="link" size="small" label="Retry" onPress={onRetry} />}
    />
  );
}
