import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, typography, type ForegroundColor } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Text with an icon beside its first line: a muted note (`caption`) or a list entry (`body`). */
export function IconLine({
  icon,
  iconColor = 'muted',
  text,
  variant = 'caption',
}: {
  icon: IconName;
  iconColor?: ForegroundColor;
  text: string;
  variant?: 'caption' | 'body';
}): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={typography[variant].lineHeight - 2} color={iconColor} />
      <Text variant={variant} color={variant === 'caption' ? 'muted' : 'text'} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flexShrink: 1 },
});
