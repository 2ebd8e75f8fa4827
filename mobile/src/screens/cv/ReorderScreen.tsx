import type { CvSection } from '@jobfinch/core/api';
import { CV_SECTION_LABELS, moveSection } from '@jobfinch/core/cv';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { CvLoader } from './CvLoader';
import { ReorderRow } from './ReorderRow';
import { useFinishEditing } from './useFinishEditing';
import { Button } from '../../components/Button';
import { playSelectionHaptic } from '../../components/haptics';
import { ScrollScreen } from '../../components/ScrollScreen';
import { MAX_FONT_SCALE, Text } from '../../components/Text';
import { editCv } from '../../data/cv';
import { sizes, typography } from '../../theme';

function SectionOrderList({ order }: { order: CvSection[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [drag, setDrag] = useState<{ section: CvSection; index: number }>();
  const rowHeight = sizes.field + typography.cardTitle.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const displayedOrder = drag ? moveSection(order, drag.section, drag.index) : order;

  function previewMove(section: CvSection, index: number): void {
    if (drag?.index === index) return;
    playSelectionHaptic();
    setDrag({ section, index });
  }

  function saveMove(section: CvSection, index: number): void {
    setDrag(undefined);
    editCv((cv) => ({ ...cv, sectionOrder: moveSection(cv.sectionOrder, section, index) }));
    AccessibilityInfo.announceForAccessibility(`${CV_SECTION_LABELS[section]}, ${index + 1} of ${order.length}`);
  }

  return (
    <View role="list" style={{ height: rowHeight * order.length }}>
      {order.map((section, index) => (
        <ReorderRow
          key={section}
          label={CV_SECTION_LABELS[section]}
          index={index}
          displayedIndex={displayedOrder.indexOf(section)}
          lastIndex={order.length - 1}
          height={rowHeight}
          isDragged={drag?.section === section}
          onDrag={(newIndex) => previewMove(section, newIndex)}
          onMove={(newIndex) => saveMove(section, newIndex)}
        />
      ))}
    </View>
  );
}

export function ReorderScreen(): ReactElement {
  const finishEditing = useFinishEditing();
  return (
    <CvLoader>
      {(cv) => (
        <ScrollScreen footer={<Button label="Done" onPress={finishEditing} />}>
          <Text color="muted">Employers read from the top, so lead with your strongest section.</Text>
          <SectionOrderList order={cv.sectionOrder} />
        </ScrollScreen>
      )}
    </CvLoader>
  );
}
