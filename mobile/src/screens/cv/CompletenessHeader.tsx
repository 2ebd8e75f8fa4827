import type { Cv } from '@jobfinch/core/api';
import type { CvLocation } from '@jobfinch/core/cv';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { locateCompletenessItem } from './locations';
import { CompletenessBar } from '../../components/CompletenessBar';
import { formatNextStep } from '../../components/completenessItems';
import { Icon } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';

export function CompletenessHeader({ cv, onOpen }: { cv: Cv; onOpen: (location: CvLocation) => void }): ReactElement {
  const [next] = cv.missingItems;
  return (
    <View style={styles.header}>
      <View style={styles.progress}>
        <View style={styles.bar}>
          <CompletenessBar cv={cv} />
        </View>
        <Text variant="cardTitle" weight="bold">{`${cv.completeness}%`}</Text>
      </View>
      {next ? (
        <Touchable onPress={() => onOpen(locateCompletenessItem(next.item))} style={styles.nextStep}>
          <Text variant="caption" weight="semibold" color="accent" style={styles.nextStepLabel}>
            {formatNextStep(cv)}
          </Text>
          <Icon name="chevron-forward" size={15} color="accent" />
        </Touchable>
      ) : (
        <IconLine icon="checkmark-circle" iconColor="green" text="Your CV is complete." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  bar: { flex: 1 },
  // Negative margins keep the 44-point target from adding space around its one line of text.
  nextStep: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2, marginVertical: -10 },
  nextStepLabel: { flexShrink: 1, paddingVertical: 10 },
});
