import type { JobDetail } from '@jobfinch/core/api';
import { formatRelativeTime } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanyLogo } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

const LONG_TITLE_LENGTH = 60;

export function JobHeading({ job }: { job: JobDetail }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.heading}>
      <CompanyLogo company={job.company} size={56} />
      <View style={styles.titles}>
        <Text role="heading" selectable variant={job.title.length > LONG_TITLE_LENGTH ? 'section' : 'heading'}>
          {job.title}
        </Text>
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.gap },
  titles: { flex: 1, justifyContent: 'center' },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // The padding makes a 44-point target and the margin removes it from the layout.
  companyLink: { zIndex: 1, maxWidth: '100%', paddingVertical: 11, marginVertical: -11 },
});
