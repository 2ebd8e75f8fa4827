import type { ApplicationMessage, JobReference } from '@jobfinch/core/api';
import { buildReplyUrl } from '@jobfinch/core/applications';
import { formatDateTime } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { CompanyLogo } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';

function openReply(address: string, jobTitle: string): void {
  Linking.openURL(buildReplyUrl(address, jobTitle)).catch(() =>
    showToast({ tone: 'error', title: 'Couldn’t open an email app', message: `You can write to ${address}.` }),
  );
}

export function MessageCard({ message, job }: { message: ApplicationMessage; job: JobReference }): ReactElement {
  const { body, createdAt, replyToEmail } = message;
  return (
    <Card>
      <CardHeading leading={<CompanyLogo company={job.company} size={34} />}>
        <Text variant="label" numberOfLines={2}>{`${job.company.name} hiring team`}</Text>
        <Text variant="caption" color="muted">
          {formatDateTime(createdAt)}
        </Text>
      </CardHeading>
      <Text selectable>{body}</Text>
      {!!replyToEmail && (
        <>
          <Button
            variant="tonal"
            size="small"
            icon="arrow-undo"
            label="Reply by email"
            onPress={() => openReply(replyToEmail, job.title)}
          />
          <Text selectable variant="caption" color="muted" align="center">
            {replyToEmail}
          </Text>
        </>
      )}
    </Card>
  );
}
