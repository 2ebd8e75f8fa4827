import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { spacing } from '../theme';

/** The state of an empty CV. The editor sets `isInEditor`, because its own sections start a CV from scratch. */
export function CreateCvPrompt({
  returnToJobId,
  isInEditor = false,
}: {
  returnToJobId?: number;
  isInEditor?: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon="document-text" size={52} />
        <View style={styles.text}>
          <Text role="heading" variant="section">
            Create your CV
          </Text>
          <Text variant="caption" color="muted">
            {isInEditor
              ? 'Bring in what you already have, or fill in the sections below.'
              : 'Fill it in once, then apply to any job in one tap.'}
          </Text>
        </View>
      </View>
      {!isInEditor && <Button label="Start my CV" onPress={() => navigation.navigate('CvEditor', { returnToJobId })} />}
      <Button
        variant="tonal"
        icon="download-outline"
        label="Import my CV"
        onPress={() => navigation.navigate('CvImport', { returnToJobId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, marginBottom: spacing.xs },
  text: { flex: 1, gap: 2 },
});
