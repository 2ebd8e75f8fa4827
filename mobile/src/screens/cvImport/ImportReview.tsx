import type { Cv, CvImportProposal } from '@jobfinch/core/api';
import { applyImportItems, listImportItems } from '@jobfinch/core/cv';
import { formatCount } from '@jobfinch/core/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportNotes } from './ImportNotes';
import { ImportSection } from './ImportSection';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { playSuccessHaptic } from '../../components/haptics';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { editCv, flushCvDraft } from '../../data/cv';
import { spacing } from '../../theme';
import { useFinishEditing } from '../cv/useFinishEditing';

export function ImportReview({
  cv,
  proposal,
  returnToJobId,
  onChooseFile,
}: {
  cv: Cv;
  proposal: CvImportProposal;
  returnToJobId?: number;
  onChooseFile: () => void;
}): ReactElement {
  const finishEditing = useFinishEditing(returnToJobId);
  // Computed once, because saving changes `cv` while the list is still on screen.
  const [items] = useState(() => listImportItems(cv, proposal));
  const [selectedKeys, setSelectedKeys] = useState(items.filter((item) => !item.replacedText).map(({ key }) => key));
  const [isSaving, setIsSaving] = useState(false);
  const sections = [...new Set(items.map((item) => item.section))];

  function toggleItem(key: string): void {
    setSelectedKeys((keys) => (keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key]));
  }

  async function saveSelection(): Promise<void> {
    setIsSaving(true);
    const selectedItems = items.filter(({ key }) => selectedKeys.includes(key));
    editCv((content) => applyImportItems(content, selectedItems));
    // The next screen needs the new completeness. After a failure the draft keeps the items and syncs later.
    await flushCvDraft().catch(() => undefined);
    playSuccessHaptic();
    if (returnToJobId === undefined) showToast({ tone: 'success', title: 'Added to your CV' });
    finishEditing();
  }

  if (items.length === 0) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="checkmark-done"
          title="Nothing new to add"
          message="Your CV already has everything we can import from this file."
          action={{ label: 'Choose another file', onPress: onChooseFile }}
        />
        <ImportNotes notes={proposal.notes} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      footer={
        <Button label="Add to my CV" isBusy={isSaving} isDisabled={selectedKeys.length === 0} onPress={saveSelection} />
      }
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          Here’s what we found
        </Text>
        <Text color="muted">
          {`${selectedKeys.length} of ${formatCount(items.length, 'item')} ticked. Untick any you don’t want.`}
          {proposal.notes.length > 0 && ' What we changed or left out is listed at the end.'}
        </Text>
      </View>
      {sections.map((section) => (
        <ImportSection
          key={section}
          section={section}
          items={items.filter((item) => item.section === section)}
          selectedKeys={selectedKeys}
          onToggle={toggleItem}
        />
      ))}
      <ImportNotes notes={proposal.notes} />
      <Button variant="link" size="small" label="Choose another file" onPress={onChooseFile} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs } });
