import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../components/Text';
import { createStyles, radius, spacing } from '../theme';

const BADGE_SIZE = 18;

/**
 * A tab's title, and the badge on its icon. `tabBarBadge` would precede the title, and the accessible name, which
 * starts with the title for voice control, must contain the visible text in order.
 */
export function TabLabel({
  title,
  badge,
  isFocused,
}: {
  title: string;
  badge?: string;
  isFocused: boolean;
}): ReactElement {
  const styles = useStyles();
  // Five scaled labels do not fit; iOS shows the large content viewer on a long press.
  const textProps = { variant: 'tabLabel', allowFontScaling: false, numberOfLines: 1 } as const;
  return (
    <>
      <Text {...textProps} color={isFocused ? 'accent' : 'muted'} style={styles.title}>
        {title}
      </Text>
      {badge && (
        <View style={styles.badge}>
          <Text {...textProps} color="onAccent">
            {badge}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The negative margin cancels the item's padding, so that "Companies" fits at 320 points.
  title: { marginHorizontal: -5, maxWidth: 80 },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
