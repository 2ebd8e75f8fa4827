import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action & { isBusy?: boolean };
  secondaryAction?: Action;
}): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={88} />
      <Text role="heading" variant="section" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: 48 },
  title: { marginTop: 10 },
  message: { width: '100%', maxWidth: 320 },
  action: { minWidth: 128, marginTop: spacing.sm },
});
