import { getMaxLength, zApplicationNoteInput, type ApplicationDetail } from '@jobfinch/core/api';
import { countCodePoints, formatNumber } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { ApplicationLoader } from './ApplicationLoader';
import { CompanyLogo } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormScreen } from '../../components/FormScreen';
import { playSuccessHaptic } from '../../components/haptics';
import { ListRow, RowGroup } from '../../components/ListRow';
import { TextField } from '../../components/TextField';
import { useSaveNote } from '../../data/applications';
import type { RootScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services';
import { setNoteDraft, useNoteDraft } from '../../stores/noteDrafts';

const MAX_NOTE_LENGTH = getMaxLength(zApplicationNoteInput.shape.note);

export function NoteEditorScreen({ route }: RootScreenProps<'ApplicationNote'>): ReactElement {
  return (
    <ApplicationLoader applicationId={route.params.applicationId}>
      {(application) => <NoteEditor application={application} />}
    </ApplicationLoader>
  );
}

function NoteEditor({ application }: { application: ApplicationDetail }): ReactElement {
  const navigation = useAppNavigation();
  const { confirmAction } = useServices();
  const saveMutation = useSaveNote(application.id);
  const draft = useNoteDraft(application.id);
  const { job } = application;
  const text = draft ?? application.note;
  const isTooLong = countCodePoints(text) > MAX_NOTE_LENGTH;

  function saveNote(): void {
    saveMutation.mutate(text, {
      onSuccess: () => {
        playSuccessHaptic();
        navigation.goBack();
      },
    });
  }

  async function discardChanges(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard your changes?',
      message: 'What you typed since you last saved will be lost.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setNoteDraft(application.id, undefined);
    navigation.goBack();
  }

  return (
    <FormScreen
      footer={
        <ButtonRow>
          {draft !== undefined && <Button variant="secondary" label="Discard" onPress={discardChanges} />}
          <Button label="Save note" isBusy={saveMutation.isPending} isDisabled={isTooLong} onPress={saveNote} />
        </ButtonRow>
      }
    >
      <RowGroup>
        <ListRow leading={<CompanyLogo company={job.company} />} title={job.title} subtitle={job.company.name} />
      </RowGroup>
      <TextField
        label="Note"
        placeholder="Who you spoke to, questions to ask, when to follow up…"
        hint="Only you can see this, never the employer."
        error={isTooLong ? `Use at most ${formatNumber(MAX_NOTE_LENGTH)} characters.` : undefined}
        limit={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={(newText) => setNoteDraft(application.id, newText === application.note ? undefined : newText)}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
