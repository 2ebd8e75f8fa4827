import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

export function SectionHeader({
  title,
  variant = 'section',
  action,
}: {
  title: string;
  variant?: 'section' | 'cardTitle' | 'label';
  action?: Action & { accessibilityLabel?: string; icon?: IconName };
}): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant={variant} style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // Negative margins keep the 44-point target from making the header taller than its title.
  action: { maxWidth: '55%', marginVertical: -10, marginRight: -spacing.sm },
});
