import type { DigestPage } from '@jobfinch/core/api';
import { formatDateTime } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow, RowGroup } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { useDigestJobs } from '../../data/notifications';
import type { RootScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SignInGate } from '../account/SignInGate';
import { renderJobCard } from '../jobs/jobRows';

function DigestHeading({ digest: { title, createdAt, subscriptionId } }: { digest: DigestPage }): ReactElement {
  const navigation = useAppNavigation();
  const openEditor = (): void => navigation.navigate('SubscriptionEditor', { subscriptionId });
  return (
    <RowGroup>
      <ListRow
        icon="notifications"
        tone="green"
        title={title}
        subtitle={formatDateTime(createdAt)}
        control={
          <IconButton
            icon="create-outline"
            color="accent"
            label="Edit subscription"
            onPress={openEditor}
            style={styles.editButton}
          />
        }
      />
    </RowGroup>
  );
}

export function DigestJobsScreen({ navigation, route }: RootScreenProps<'DigestJobs'>): ReactElement {
  const query = useDigestJobs(route.params.notificationId);
  const digest = query.data?.pages[0];
  return (
    <SignInGate action="see your digest">
      <PagedList
        query={query}
        subject="these jobs"
        renderItem={renderJobCard}
        header={digest && <DigestHeading digest={digest} />}
        endText="That’s every job in this digest."
        empty={
          <EmptyState
            icon="eye-off"
            title="No jobs to show"
            message="You’ve hidden every job in this digest."
            action={{ label: 'See what’s hidden', onPress: () => navigation.navigate('HiddenItems') }}
          />
        }
      />
    </SignInGate>
  );
}

// The negative margin aligns the icon with the bookmarks of the job cards.
const styles = StyleSheet.create({ editButton: { marginRight: -10 } });
