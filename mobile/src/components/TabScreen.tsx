import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** The frame of a tab. `children` fill the remaining height and bring their own padding, as lists do. */
export function TabScreen({
  icon,
  title,
  controls,
  children,
}: {
  icon: IconName;
  title: string;
  /** Fixed below the title: a search field or a segmented control. */
  controls?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Icon name={icon} size={26} color="accent" />
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
      </View>
      {controls && <View style={styles.controls}>{controls}</View>}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.page,
  },
  title: { flex: 1 },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
