import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

const BENEFITS = [
  'Apply to any job in one tap',
  'See jobs and trainings that match your skills',
  'Hear first about new jobs',
  'Follow every application',
];

export function GuestProfile(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollScreen>
      <Card style={styles.card}>
        <IconTile icon="document-text" size={56} />
        <Text role="heading" variant="heading">
          One CV for every job
        </Text>
        {BENEFITS.map((benefit) => (
          <IconLine key={benefit} variant="body" icon="checkmark-circle" iconColor="green" text={benefit} />
        ))}
        <Button label="Sign in or register" onPress={() => navigation.navigate('SignIn')} style={styles.button} />
      </Card>
      <RowGroup>
        <ListRow icon="chatbubbles" title="Contact us" onPress={() => navigation.navigate('Contact')} />
        <ListRow icon="settings" title="Settings" onPress={() => navigation.navigate('Settings')} />
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  button: { marginTop: spacing.xs },
});
