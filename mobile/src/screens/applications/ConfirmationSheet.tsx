import type { JobDetail } from '@jobfinch/core/api';
import { joinFacts } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SimilarJobs } from '../../components/SimilarJobs';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ConfirmationSheet({ job, onClose }: { job: JobDetail; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Sheet
      isOpen
      title="Application sent"
      subtitle={joinFacts(job.title, job.region.name)}
      onClose={onClose}
      footer={
        <Button
          label="See my applications"
          onPress={() => navigation.popTo('Tabs', { screen: 'Activity', params: { segment: 'applications' } })}
        />
      }
    >
      <RowGroup>
        <ListRow
          leading={<IconTile icon="checkmark-circle" tone="green" size={56} />}
          title={`${job.company.name} has your application`}
          subtitle="We’ll tell you as soon as there’s news. Good luck!"
        />
      </RowGroup>
      <SimilarJobs jobId={job.id} />
    </Sheet>
  );
}
