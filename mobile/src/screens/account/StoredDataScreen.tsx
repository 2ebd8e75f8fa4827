import type { ReactElement } from 'react';

import { Introduction } from './Introduction';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { IconTile } from '../../components/IconTile';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';

const SECTIONS = [
  {
    icon: 'cloud',
    tone: 'blue',
    title: 'In your account',
    text: 'Your email, time zone and settings, CV and photo, cover letters, applications and notes, saved and hidden jobs, subscriptions, alerts, and messages to us. If you use Google, your Google account’s ID.',
  },
  {
    icon: 'business',
    tone: 'violet',
    title: 'With employers',
    text: 'Nothing until you apply. That employer then gets your email, and your CV, photo and letter as you sent them. They never see your notes.',
  },
  {
    icon: 'phone-portrait',
    tone: 'gray',
    title: 'On this phone',
    text: 'Your sign-in, unsent edits, recent searches, and copies of what you’ve opened so you can read it offline. Signing out removes them.',
  },
] as const;

export function StoredDataScreen(): ReactElement {
  return (
    <ScrollScreen>
      <Introduction
        image={<IconTile icon="shield-checkmark" tone="green" size={64} />}
        title="What Jobfinch stores"
        message="Only what your job search needs. The app has no ads and no trackers."
      />
      {SECTIONS.map(({ icon, tone, title, text }) => (
        <Card key={title}>
          <CardHeading leading={<IconTile icon={icon} tone={tone} />}>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
          </CardHeading>
          <Text color="muted">{text}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}
