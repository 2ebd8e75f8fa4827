import type { Cv } from '@jobfinch/core/api';
import { joinFacts } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useImageSource } from '../../hooks/useImageSource';
import { spacing } from '../../theme';

const AVATAR_SIZE = 56;

export function PersonalCard({ cv, onPress }: { cv: Cv; onPress: () => void }): ReactElement {
  const photoSource = useImageSource(cv.photoUrl);
  const details = [cv.headline, joinFacts(cv.phone, cv.city)].filter(Boolean).join('\n');
  return (
    <Card
      accessibilityLabel={joinFacts('Edit personal info', cv.fullName, details)}
      onPress={onPress}
      style={styles.card}
    >
      {cv.fullName || photoSource ? (
        <Avatar name={cv.fullName} source={photoSource} size={AVATAR_SIZE} shape="circle" />
      ) : (
        <IconTile icon="person" tone="gray" size={AVATAR_SIZE} />
      )}
      <View style={styles.text}>
        <Text variant="cardTitle">{cv.fullName || 'Personal info'}</Text>
        <Text variant="caption" color="muted">
          {details || (cv.fullName ? 'Add a headline and your phone.' : 'Name, headline, phone and photo.')}
        </Text>
      </View>
      <Icon name="create-outline" size={23} color="accent" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
});
