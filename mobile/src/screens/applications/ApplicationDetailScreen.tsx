import type { ApplicationDetail } from '@jobfinch/core/api';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-virtualized-view';

import { ApplicationLoader } from './ApplicationLoader';
import { HiredCard } from './HiredCard';
import { JobHeading } from './JobHeading';
import { MessageCard } from './MessageCard';
import { NoteSection } from './NoteSection';
import { OutlookCard } from './OutlookCard';
import { StatusTimeline } from './StatusTimeline';
import { WithdrawButton } from './WithdrawButton';
import { Card } from '../../components/Card';
import { ListRow, RowGroup } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SimilarJobs } from '../../components/SimilarJobs';
import { refreshApplications } from '../../data/applications';
import { useMarkApplicationRead } from '../../data/notifications';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { RootScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

export function ApplicationDetailScreen({ route }: RootScreenProps<'ApplicationDetail'>): ReactElement {
  const { applicationId } = route.params;
  useMarkApplicationRead(applicationId);
  return (
    <ApplicationLoader applicationId={applicationId}>
      {(application) => <ApplicationContent application={application} />}
    </ApplicationLoader>
  );
}

// This ScrollView can hold the timeline's FlatList, but it remounts its children on every render.
// Hence `memo`, and a separate screen for the note's text input.
const ApplicationContent = memo(function ApplicationContent({
  application,
}: {
  application: ApplicationDetail;
}): ReactElement {
  const navigation = useAppNavigation();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(refreshApplications);
  const { id: applicationId, job, messages } = application;
  return (
    <ScrollView refreshControl={refreshControl}>
      <View style={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}>
        <Card onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
          <JobHeading job={job} />
        </Card>
        <OutlookCard application={application} />
        {application.status === 'hired' && <HiredCard job={job} />}

        <SectionHeader title="Status" />
        <StatusTimeline history={application.history} />

        {messages.length > 0 && <SectionHeader title="Messages" />}
        {[...messages].reverse().map((message) => (
          <MessageCard key={message.id} message={message} job={job} />
        ))}

        <RowGroup>
          <ListRow
            icon="document-text"
            title="CV you sent"
            onPress={() => navigation.navigate('SentCv', { applicationId })}
          />
          {application.coverLetterSnapshot !== null && (
            <ListRow
              icon="mail"
              title="Cover letter you sent"
              onPress={() => navigation.navigate('SentLetter', { applicationId })}
            />
          )}
        </RowGroup>
        <NoteSection application={application} />
        {application.canWithdraw && <WithdrawButton application={application} />}
        {application.status === 'rejected' && <SimilarJobs jobId={job.id} />}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
});
