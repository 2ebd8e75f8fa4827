import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ForegroundColor, type Tone } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Toggle } from './Toggle';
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

export function SwitchRow({
  title,
  subtitle,
  icon,
  ...toggleProps
}: {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  return (
    <Toggle label={title} {...toggleProps}>
      {icon && <IconTile icon={icon} />}
      <RowText title={title} subtitle={subtitle} />
    </Toggle>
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
});
