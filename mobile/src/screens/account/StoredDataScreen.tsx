import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Introduction } from './Introduction';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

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
          <View style={styles.header}>
            <IconTile icon={icon} tone={tone} />
            <Text role="heading" variant="cardTitle" style={styles.title}>
              {title}
            </Text>
          </View>
          <Text color="muted">{text}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
});
