import type { Cv } from '@jobfinch/core/api';
import { isCvEmpty } from '@jobfinch/core/cv';
import { joinFacts } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { CompletenessBar } from '../../components/CompletenessBar';
import { formatNextStep } from '../../components/completenessItems';
import { CreateCvPrompt } from '../../components/CreateCvPrompt';
import { Text } from '../../components/Text';
import { useImageSource } from '../../hooks/useImageSource';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

export function CvSummaryCard({ cv }: { cv: Cv }): ReactElement {
  const navigation = useAppNavigation();
  const photoSource = useImageSource(cv.photoUrl);

  if (isCvEmpty(cv)) return <CreateCvPrompt />;
  const nextStep = formatNextStep(cv);
  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={cv.fullName || cv.email} source={photoSource} size={60} shape="circle" />
        <View style={styles.names}>
          <Text role="heading" variant="section" numberOfLines={2}>
            {cv.fullName || 'Your CV'}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {joinFacts(cv.headline, cv.city) || cv.email}
          </Text>
        </View>
      </View>
      <View style={styles.completeness}>
        <Text weight="semibold">{`CV ${cv.completeness}% complete`}</Text>
        {cv.completeness >= cv.requiredCompleteness ? (
          <Badge tone="green" icon="checkmark-circle" label="Ready to apply" />
        ) : (
          <Badge tone="amber" label={`Needs ${cv.requiredCompleteness}%`} />
        )}
      </View>
      <CompletenessBar cv={cv} />
      {nextStep !== null && (
        <Text variant="caption" color="muted">
          {nextStep}
        </Text>
      )}
      <ButtonRow isEven>
        <Button size="small" label="Edit CV" onPress={() => navigation.navigate('CvEditor')} />
        <Button size="small" variant="secondary" label="Preview" onPress={() => navigation.navigate('CvPreview')} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  names: { flex: 1, gap: 2 },
  completeness: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
