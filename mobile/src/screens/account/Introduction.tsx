import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** The image, title and explanation at the top of an account screen. */
export function Introduction({
  image,
  title,
  message,
}: {
  image: ReactElement;
  title: string;
  message: string;
}): ReactElement {
  return (
    <View style={styles.introduction}>
      {image}
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.sm }, title: { marginTop: spacing.xs } });
