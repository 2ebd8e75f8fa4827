import type { HistoryEntry } from '@jobfinch/core/api';
import { APPLICATION_STATUS_LABELS, formatDateTime } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Timeline from 'react-native-timeline-flatlist';

import { STATUS_TONES } from './statusTones';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyles, spacing, useTheme } from '../../theme';

const MARKER_SIZE = 22;
const LINE_WIDTH = 2;

function renderEntry({ status, at }: HistoryEntry): ReactElement {
  const label = APPLICATION_STATUS_LABELS[status];
  const time = formatDateTime(at);
  return (
    <View accessible role="group" aria-label={`${label}, ${time}`}>
      <Text weight="semibold">{label}</Text>
      <Text variant="caption" color="muted">
        {time}
      </Text>
    </View>
  );
}

// Timeline keeps the render functions of its first render, so the theme must be read in a component.
function renderMarker(entry: HistoryEntry, index: number): ReactElement {
  return <Marker entry={entry} isCurrent={index === 0} />;
}

function Marker({ entry, isCurrent }: { entry: HistoryEntry; isCurrent: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <Icon
        name={isCurrent ? 'radio-button-on' : 'checkmark-circle'}
        size={MARKER_SIZE}
        color={isCurrent ? STATUS_TONES[entry.status] : 'accent'}
      />
    </View>
  );
}

/** Shows `history`, which is oldest first, with the current status at the top. */
export function StatusTimeline({ history }: { history: HistoryEntry[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View role="group" aria-label="Status timeline">
        <Timeline
          data={[...history].reverse()}
          showTime={false}
          lineColor={colors.border}
          lineWidth={LINE_WIDTH}
          renderDetail={renderEntry}
          renderCircle={renderMarker}
          eventContainerStyle={styles.event}
          eventDetailStyle={styles.detail}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingBottom: 0 },
  event: { marginLeft: (MARKER_SIZE - LINE_WIDTH) / 2, paddingLeft: MARKER_SIZE },
  detail: { paddingTop: 0, paddingBottom: spacing.card },
  marker: { position: 'absolute', top: 0, left: 0, backgroundColor: colors.surface },
}));
