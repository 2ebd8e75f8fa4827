import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { RowGroup } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';

export function SearchMenu({
  label,
  entries,
  onSelect,
}: {
  label: string;
  entries: { text: string; icon: IconName; note?: string }[];
  onSelect: (text: string) => void;
}): ReactElement {
  return (
    <View role="menu" aria-label={label}>
      <RowGroup>
        {entries.map(({ text, icon, note }) => (
          <Touchable
            key={`${icon} ${text}`}
            role="menuitem"
            aria-label={note ? `${text}, ${note}` : text}
            onPress={() => onSelect(text)}
            style={styles.row}
          >
            <Icon name={icon} size={18} color="muted" />
            <Text numberOfLines={1} style={styles.text}>
              {text}
            </Text>
            {!!note && (
              <Text variant="caption" color="muted">
                {note}
              </Text>
            )}
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
});
