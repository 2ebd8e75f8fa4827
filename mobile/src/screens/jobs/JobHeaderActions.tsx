import type { JobDetail } from '@jobfinch/core/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useHideToggle } from '../../hooks/useHideToggle';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services';

/** Share, and a menu to hide or report the job. */
export function JobHeaderActions({ job }: { job: JobDetail }): ReactElement {
  const navigation = useAppNavigation();
  const services = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const jobToggle = useHideToggle({ job }, leaveScreen);
  const companyToggle = useHideToggle({ company: job.company }, leaveScreen);
  const jobName = `${job.title} at ${job.company.name}`;

  function leaveScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function shareJob(): void {
    services
      .shareLink({ title: jobName, url: job.shareUrl })
      .catch(() => showToast({ tone: 'error', title: 'Couldn’t share this job' }));
  }

  function reportJob(): void {
    navigation.navigate('Contact', {
      topic: 'report_job',
      body: `${jobName}\n${job.shareUrl}\n\nWhat’s wrong with it: `,
    });
  }

  function selectOption(runOption: () => void): void {
    setIsMenuOpen(false);
    runOption();
  }

  return (
    <View style={styles.actions}>
      <IconButton icon="share-outline" label="Share this job" onPress={shareJob} />
      <IconButton icon="ellipsis-horizontal" label="More options" onPress={() => setIsMenuOpen(true)} />
      <Sheet isOpen={isMenuOpen} title="Not for you?" onClose={() => setIsMenuOpen(false)}>
        <RowGroup>
          {!job.isHidden && (
            <ListRow
              icon="eye-off"
              tone="gray"
              title="Hide this job"
              hasChevron={false}
              onPress={() => selectOption(jobToggle.hideItem)}
            />
          )}
          {!job.isCompanyHidden && (
            <ListRow
              icon="business"
              tone="gray"
              title={`Hide jobs from ${job.company.name}`}
              hasChevron={false}
              onPress={() => selectOption(companyToggle.hideItem)}
            />
          )}
          <ListRow icon="flag" tone="red" title="Report this job" onPress={() => selectOption(reportJob)} />
        </RowGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
