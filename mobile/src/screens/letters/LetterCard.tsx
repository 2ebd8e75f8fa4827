import { formatRelativeTime, truncateText } from '@jobfinch/core/format';
import { getLetterExcerpt, getLetterTitle, isWithinLetterLimits } from '@jobfinch/core/letters';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, BadgeGroup } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { LetterEntry } from '../../data/coverLetters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

// A screen reader also reads the text that `numberOfLines` cuts off.
const MAX_EXCERPT_LENGTH = 200;

export function LetterCard({ entry, onOpenOptions }: { entry: LetterEntry; onOpenOptions: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { content, letter, draftKey } = entry;
  const title = getLetterTitle(content);
  const status = letter && !draftKey ? `Edited ${formatRelativeTime(letter.updatedAt)}` : 'Saved on this phone';

  return (
    <View>
      <Card onPress={() => navigation.navigate('CoverLetterEditor', { letterId: letter?.id, draftKey })}>
        <View style={styles.header}>
          <IconTile icon={draftKey ? 'phone-portrait' : 'mail'} tone={draftKey ? 'amber' : 'blue'} size={40} />
          <View style={styles.heading}>
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="muted">
              {status}
            </Text>
          </View>
        </View>
        <Text variant="label" weight="regular" color="muted" numberOfLines={3}>
          {truncateText(getLetterExcerpt(content.body), MAX_EXCERPT_LENGTH) || 'Nothing written yet.'}
        </Text>
        {!isWithinLetterLimits(content) && (
          <BadgeGroup>
            <Badge tone="red" label="Too long to send" />
          </BadgeGroup>
        )}
      </Card>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${title}`}
        color="muted"
        onPress={onOpenOptions}
        style={styles.options}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.gap, paddingRight: spacing.xl },
  heading: { flex: 1 },
  options: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
