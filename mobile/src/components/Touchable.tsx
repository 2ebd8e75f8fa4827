import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacity } from '../theme';

/** The base of every pressable control: the button role and the pressed state. */
export function Touchable({
  style,
  ...pressableProps
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactElement {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />;
}

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });
