import type { CompanyDetail } from '@jobfinch/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanyLogo } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { FollowButton } from '../subscriptions/FollowButton';

const LONG_NAME_LENGTH = 40;

/** Follow wraps below a long name. A hidden company has no Follow, because it sends no alerts. */
export function CompanyHeading({ company }: { company: CompanyDetail }): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.identity}>
        <CompanyLogo company={company} size={64} />
        <View style={styles.names}>
          <Text role="heading" selectable variant={company.name.length > LONG_NAME_LENGTH ? 'section' : 'heading'}>
            {company.name}
          </Text>
          <Text variant="caption" color="muted">
            {company.industry.name}
          </Text>
        </View>
      </View>
      {!company.isHidden && (
        <View style={styles.follow}>
          <FollowButton company={company} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.gap },
  identity: { flexGrow: 100, maxWidth: '100%', flexDirection: 'row', gap: spacing.gap },
  names: { flexShrink: 1, justifyContent: 'center' },
  // Wide enough for "Following", so that a tap does not move the button to another row.
  follow: { flexGrow: 1, minWidth: 124 },
});
