import { getLetterTitle, isLetterTitleTooLong } from '@jobfinch/core/letters';
import { useState, type ReactElement } from 'react';

import { LetterTitleField } from './LetterTitleField';
import { Button } from '../../components/Button';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { duplicateLetter, renameLetter, type LetterEntry } from '../../data/coverLetters';

export function LetterOptionsSheet({
  entry,
  onDelete,
  onClose,
}: {
  entry: LetterEntry;
  onDelete: () => void;
  onClose: () => void;
}): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);

  function createCopy(): void {
    duplicateLetter(entry);
    showToast({ tone: 'success', title: 'Letter duplicated' });
    onClose();
  }

  if (isRenaming) {
    return (
      <Sheet isOpen title="Rename letter" onClose={onClose}>
        <RenameForm entry={entry} onSaved={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={getLetterTitle(entry.content)} onClose={onClose}>
      <RowGroup>
        <ListRow icon="pencil" title="Rename" hasChevron={false} onPress={() => setIsRenaming(true)} />
        <ListRow icon="copy" title="Duplicate" hasChevron={false} onPress={createCopy} />
        <ListRow icon="trash" tone="red" title="Delete" titleColor="red" hasChevron={false} onPress={onDelete} />
      </RowGroup>
    </Sheet>
  );
}

function RenameForm({ entry, onSaved }: { entry: LetterEntry; onSaved: () => void }): ReactElement {
  const [title, setTitle] = useState(entry.content.title);

  function saveTitle(): void {
    if (isLetterTitleTooLong(title)) return;
    renameLetter(entry, title);
    onSaved();
  }

  return (
    <>
      <LetterTitleField value={title} onChangeText={setTitle} onSubmitEditing={saveTitle} autoFocus selectTextOnFocus />
      <Button label="Save" onPress={saveTitle} />
    </>
  );
}
