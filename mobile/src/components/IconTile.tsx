import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  tone = 'blue',
  size = 34,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const { fills } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: fills[tone] }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
