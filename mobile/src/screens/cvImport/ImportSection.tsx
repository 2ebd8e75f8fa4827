import { CV_SECTION_LABELS, type ImportItem } from '@jobfinch/core/cv';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';

function ItemRow({
  item,
  isSelected,
  onPress,
}: {
  item: ImportItem;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <Icon name={isSelected ? 'checkbox' : 'square-outline'} size={24} color={isSelected ? 'accent' : 'muted'} />
      <View style={styles.text}>
        <Text weight="semibold">{item.title}</Text>
        {!!item.subtitle && (
          <Text variant="caption" color="muted">
            {item.subtitle}
          </Text>
        )}
        {!!item.description && (
          <Text variant="caption" numberOfLines={4}>
            {item.description}
          </Text>
        )}
        {!!item.replacedText && (
          <Text variant="caption" weight="medium" color="amber" numberOfLines={3}>
            {`${isSelected ? 'Replaces' : 'Tick to replace'} “${item.replacedText}”`}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function ImportSection({
  section,
  items,
  selectedKeys,
  onToggle,
}: {
  section: ImportItem['section'];
  items: ImportItem[];
  selectedKeys: string[];
  onToggle: (key: string) => void;
}): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader variant="cardTitle" title={CV_SECTION_LABELS[section]} />
      {section === 'skills' ? (
        <ChipGroup label={CV_SECTION_LABELS.skills}>
          {items.map(({ key, title }) => (
            <Chip
              key={key}
              role="checkbox"
              label={title}
              isSelected={selectedKeys.includes(key)}
              onPress={() => onToggle(key)}
            />
          ))}
        </ChipGroup>
      ) : (
        <RowGroup>
          {items.map((item) => (
            <ItemRow
              key={item.key}
              item={item}
              isSelected={selectedKeys.includes(item.key)}
              onPress={() => onToggle(item.key)}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gap, paddingVertical: spacing.gap },
  text: { flex: 1, gap: 2 },
});
