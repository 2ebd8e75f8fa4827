import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { lightTheme, sizes, spacing, useTheme, type ForegroundColor, type Tone } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

function RowText({
  title,
  subtitle,
  titleColor,
  subtitleLineCount,
}: {
  title: string;
  subtitle?: string | null;
  titleColor?: ForegroundColor;
  subtitleLineCount?: number;
}): ReactElement {
  return (
    <View style={styles.fill}>
      <Text weight={subtitle ? 'semibold' : 'medium'} color={titleColor} numberOfLines={3}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="caption" color="muted" numberOfLines={subtitleLineCount}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  leading,
  value,
  control,
  onPress,
  hasChevron = !!onPress && !control,
  accessibilityLabel,
}: {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  titleColor?: ForegroundColor;
  leading?: ReactNode;
  value?: string;
  /** A button at the end of the row, outside the row's own touch target. */
  control?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  accessibilityLabel?: string;
}): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <RowText title={title} subtitle={subtitle} titleColor={titleColor} />
      {!!value && (
        <Text color="muted" style={styles.value} numberOfLines={1}>
          {value}
        </Text>
      )}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={[styles.row, styles.fill]}>
          {content}
        </Touchable>
      ) : (
        <View style={[styles.row, styles.fill]}>{content}</View>
      )}
      {control}
    </View>
  );
}

export function Toggle({
  label,
  isOn,
  onChange,
  isDisabled,
}: {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Switch
      // The native switch ignores `aria-label`.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ false: colors.muted, true: colors.accent }}
      thumbColor={lightTheme.colors.surface}
      style={styles.toggle}
    />
  );
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  tone,
  ...toggleProps
}: {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      tone={tone}
      control={<Toggle label={title} {...toggleProps} />}
    />
  );
}

export function RadioRow({
  title,
  subtitle,
  isSelected,
  onPress,
}: {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'accent' : 'muted'}
      />
      <RowText title={title} subtitle={subtitle} subtitleLineCount={1} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: 10 },
  fill: { flex: 1 },
  value: { maxWidth: '45%' },
  // The iOS default is `flex-start`, which overrides the row's `alignItems`.
  toggle: { alignSelf: 'center' },
});
