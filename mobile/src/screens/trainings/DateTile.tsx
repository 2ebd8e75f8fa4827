import { getMonthName, parseCalendarDate } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles, radius } from '../../theme';

/** A decorative month and day. The text beside it must state the date. */
export function DateTile({ date, size = 50 }: { date: string; size?: number }): ReactElement {
  const styles = useStyles();
  const { month, day } = parseCalendarDate(date);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Text variant="badge" weight="bold" color="blue" allowFontScaling={false}>
        {getMonthName(month, 'short').toUpperCase()}
      </Text>
      <Text variant="section" color="blue" allowFontScaling={false} style={styles.day}>
        {day}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ fills }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile, backgroundColor: fills.blue },
  day: { marginTop: -3 },
}));
