import type { CompanySummary } from '@jobfinch/core/api';
import { formatCount } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanyLogo } from '../../components/Avatar';
import { Badge, BadgeGroup } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

export function CompanyCard({ company }: { company: CompanySummary }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('CompanyDetail', { companyId: company.id })} style={styles.card}>
      <CompanyLogo company={company} size={56} />
      <View style={styles.text}>
        <Text variant="cardTitle" numberOfLines={3}>
          {company.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.industry}>
          {company.industry.name}
        </Text>
        <BadgeGroup>
          {company.openJobsCount > 0 ? (
            <Badge tone="blue" label={formatCount(company.openJobsCount, 'open job')} />
          ) : (
            <Badge label="No open jobs" />
          )}
          {company.isFollowed && <Badge tone="green" icon="notifications" label="Following" />}
        </BadgeGroup>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
  industry: { marginBottom: 6 },
});
