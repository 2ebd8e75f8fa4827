import { getLetterTitle } from '@jobfinch/core/letters';
import { useState, type ReactElement } from 'react';

import { LetterCard } from './LetterCard';
import { LetterOptionsSheet } from './LetterOptionsSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder, StaleDataBanner } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SkeletonCards } from '../../components/Skeleton';
import { showToast } from '../../components/toast';
import { useCoverLetters, useDeleteLetter, useLetterEntries, type LetterEntry } from '../../data/coverLetters';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services';
import { SignInGate } from '../account/SignInGate';

const SUBJECT = 'your letters';

export function CoverLettersScreen({ navigation }: RootScreenProps<'CoverLetters'>): ReactElement {
  const { confirmAction } = useServices();
  const query = useCoverLetters();
  const entries = useLetterEntries(query.data);
  const deletion = useDeleteLetter();
  const [selectedEntry, setSelectedEntry] = useState<LetterEntry | null>(null);
  const isEmpty = query.data !== undefined && entries.length === 0;
  const writeAction = { label: 'Write a new letter', onPress: () => navigation.navigate('CoverLetterEditor') };

  async function deleteEntry(entry: LetterEntry): Promise<void> {
    setSelectedEntry(null);
    const isConfirmed = await confirmAction({
      title: `Delete “${getLetterTitle(entry.content)}”?`,
      message: 'Applications you’ve already sent keep their copy.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(entry, { onSuccess: () => showToast({ tone: 'success', title: 'Letter deleted' }) });
  }

  return (
    <SignInGate action="see your letters">
      <StaleDataBanner query={query} subject={SUBJECT} />
      <ScrollScreen
        onRefresh={query.refetch}
        footer={
          !isEmpty && <Button variant={query.isLoadingError ? 'secondary' : 'primary'} icon="add" {...writeAction} />
        }
      >
        {entries.map((entry) => (
          <LetterCard
            key={entry.letter?.id ?? entry.draftKey}
            entry={entry}
            onOpenOptions={() => setSelectedEntry(entry)}
          />
        ))}
        {!query.data && <QueryPlaceholder query={query} subject={SUBJECT} skeleton={<SkeletonCards count={3} />} />}
        {isEmpty && (
          <EmptyState
            icon="mail"
            title="No cover letters yet"
            message="Write one now and attach it to any application."
            action={writeAction}
          />
        )}
      </ScrollScreen>
      {selectedEntry && (
        <LetterOptionsSheet
          entry={selectedEntry}
          onDelete={() => deleteEntry(selectedEntry)}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </SignInGate>
  );
}
