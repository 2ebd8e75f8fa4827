import { zImportNoteKind, type ImportNote, type ImportNoteKind } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { ListRow, RowGroup } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import type { Tone } from '../../theme';

const NOTE_GROUPS: Record<ImportNoteKind, { title: string; icon: IconName; tone: Tone; separator: string }> = {
  shortened: { title: 'Shortened to fit', icon: 'cut', tone: 'amber', separator: '\n' },
  estimated: { title: 'Worth checking', icon: 'search', tone: 'amber', separator: '\n' },
  unrecognized: { title: 'Not recognised', icon: 'help-circle', tone: 'amber', separator: '\n' },
  unknown_skill: { title: 'Skills that aren’t in our list', icon: 'sparkles', tone: 'amber', separator: ' · ' },
  over_limit: { title: 'No room on your CV', icon: 'albums', tone: 'amber', separator: ' · ' },
  unsupported: { title: 'Not part of a Jobfinch CV', icon: 'remove-circle', tone: 'gray', separator: ' · ' },
  duplicate: { title: 'Already on your CV', icon: 'checkmark-circle', tone: 'green', separator: ' · ' },
};

export function ImportNotes({ notes }: { notes: ImportNote[] }): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <>
      <SectionHeader variant="cardTitle" title="Changed or left out" />
      <RowGroup>
        {zImportNoteKind.options.map((kind) => {
          const { separator, ...rowProps } = NOTE_GROUPS[kind];
          const texts = notes.filter((note) => note.kind === kind).map((note) => note.text);
          return texts.length > 0 && <ListRow key={kind} {...rowProps} subtitle={texts.join(separator)} />;
        })}
      </RowGroup>
    </>
  );
}
