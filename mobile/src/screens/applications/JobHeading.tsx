import type { JobReference } from '@jobfinch/core/api';
import { joinFacts } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanyLogo } from '../../components/Avatar';
import { CardHeading } from '../../components/CardHeading';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** The first row of a pressable card about an application. */
export function JobHeading({ job }: { job: JobReference }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <CardHeading leading={<CompanyLogo company={job.company} />}>
          <Text variant="cardTitle" numberOfLines={3}>
            {job.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {joinFacts(job.company.name, job.region.name)}
          </Text>
        </CardHeading>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  heading: { flex: 1 },
});
