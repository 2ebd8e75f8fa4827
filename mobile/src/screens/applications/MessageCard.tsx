import type { ApplicationMessage, JobReference } from '@jobfinch/core/api';
import { buildReplyUrl } from '@jobfinch/core/applications';
import { formatDateTime, joinFacts } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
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
      <Text variant="caption" color="muted">
        {joinFacts(`${job.company.name} hiring team`, formatDateTime(createdAt))}
      </Text>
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
