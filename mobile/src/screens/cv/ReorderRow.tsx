import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createStyles, spacing } from '../../theme';

/** Below a scroll view's own threshold, so that a drag on the row moves the row and not the screen. */
const DRAG_THRESHOLD = 2;
const MOVE_DURATION_MS = 160;

export function ReorderRow({
  label,
  index,
  displayedIndex,
  lastIndex,
  height,
  isDragged,
  onDrag,
  onMove,
}: {
  label: string;
  index: number;
  /** Differs from `index` while a drag displaces this row. */
  displayedIndex: number;
  lastIndex: number;
  height: number;
  isDragged: boolean;
  onDrag: (index: number) => void;
  onMove: (index: number) => void;
}): ReactElement {
  const styles = useStyles();
  const dragOffset = useSharedValue<number | null>(null);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: dragOffset.get() ?? withTiming(displayedIndex * height, { duration: MOVE_DURATION_MS }) },
    ],
  }));

  const getOffset = (translationY: number): number => clamp(index * height + translationY, 0, lastIndex * height);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationY }) => {
      dragOffset.set(getOffset(translationY));
      onDrag(Math.round(getOffset(translationY) / height));
    })
    .onEnd(({ translationY }, isCompleted) => {
      dragOffset.set(null);
      onMove(isCompleted ? Math.round(getOffset(translationY) / height) : index);
    });

  return (
    <Animated.View role="listitem" style={[styles.row, isDragged && styles.draggedRow, { height }, positionStyle]}>
      <Card style={[styles.card, isDragged && styles.draggedCard]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.handle}>
            <Icon name="reorder-three-outline" size={26} color="muted" />
            <Text variant="cardTitle" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
              {label}
            </Text>
          </View>
        </GestureDetector>
        <IconButton
          icon="arrow-up"
          color="accent"
          label={`Move ${label} up`}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          color="accent"
          label={`Move ${label} down`}
          isDisabled={index === lastIndex}
          onPress={() => onMove(index + 1)}
        />
      </Card>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, fills }) => ({
  row: { position: 'absolute', top: 0, right: 0, left: 0, paddingBottom: 10 },
  draggedRow: { zIndex: 1 },
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: spacing.xs },
  draggedCard: { borderColor: colors.accent, backgroundColor: fills.blue },
  handle: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.card,
  },
  label: { flex: 1 },
}));
