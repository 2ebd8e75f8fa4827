import type { Cv } from '@jobfinch/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useImageSource } from '../../hooks/useImageSource';
import { spacing } from '../../theme';

const AVATAR_SIZE = 56;

function ContactDetail({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.contact}>
      <IconLine icon={icon} text={text} />
    </View>
  );
}

export function PersonalCard({ cv, onPress }: { cv: Cv; onPress: () => void }): ReactElement {
  const { fullName, headline, phone, city } = cv;
  const photoSource = useImageSource(cv.photoUrl);
  return (
    <Card onPress={onPress}>
      <View style={styles.identity}>
        {fullName || photoSource ? (
          <Avatar name={fullName} source={photoSource} size={AVATAR_SIZE} shape="circle" />
        ) : (
          <IconTile icon="person" tone="gray" size={AVATAR_SIZE} />
        )}
        <View style={styles.text}>
          <Text variant="cardTitle">{fullName || 'Personal info'}</Text>
          <Text variant="caption" color="muted" numberOfLines={3}>
            {headline || (fullName ? 'Add a headline.' : 'Name, headline, phone and photo.')}
          </Text>
        </View>
        <View collapsable={false} role="img" aria-label="Edit personal info" style={styles.editIcon}>
          <Icon name="create-outline" size={23} color="accent" />
        </View>
      </View>
      {!!(phone || city) && (
        <View style={styles.contacts}>
          {!!phone && <ContactDetail icon="call-outline" text={phone} />}
          {!!city && <ContactDetail icon="location-outline" text={city} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, alignSelf: 'center', marginLeft: spacing.gap },
  editIcon: { marginLeft: spacing.xs },
  contacts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.page, rowGap: spacing.xs },
  contact: { maxWidth: '100%' },
});
