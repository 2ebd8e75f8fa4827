import type { JobDetail } from '@jobfinch/core/api';
import { formatRelativeTime } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanyLogo } from '../../components/Avatar';
import { DetailHeading } from '../../components/DetailHeading';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

export function JobHeading({ job }: { job: JobDetail }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <DetailHeading
      leading={<CompanyLogo company={job.company} size={56} />}
      title={job.title}
      byline={
        <View style={styles.byline}>
          <Touchable
            role="link"
            onPress={() => navigation.navigate('CompanyDetail', { companyId: job.companyId })}
            style={styles.companyLink}
          >
            <Text weight="semibold" color="accent">
              {job.company.name}
            </Text>
          </Touchable>
          <Text variant="caption" color="muted">{`Posted ${formatRelativeTime(job.postedAt)}`}</Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // The padding makes a 44-point target and the margin removes it from the layout.
  companyLink: { zIndex: 1, maxWidth: '100%', paddingVertical: 11, marginVertical: -11 },
});
