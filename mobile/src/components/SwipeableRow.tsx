import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyles, radius, spacing } from '../theme';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';

const ACTION_WIDTH = 96;

/** Calls `onSwipe` after a swipe to the left. `children` must contain a button with the same effect. */
export function SwipeableRow({
  label,
  onSwipe,
  children,
}: {
  label: string;
  onSwipe: () => void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH}
      onSwipeableWillOpen={() => {
        // The row stays in the list if the action fails, and is recycled for another item if it succeeds.
        swipeableRef.current?.reset();
        playSelectionHaptic();
        onSwipe();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash" size={22} color="red" />
          <Text variant="badge" color="red">
            {label}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({ fills }) => ({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: fills.red,
  },
}));
