import { truncateText } from '@jobfinch/core/format';
import { getLetterExcerpt, isWithinLetterLimits, MAX_LETTER_TITLE_LENGTH } from '@jobfinch/core/letters';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';

import { LetterForm } from './LetterForm';
import { LetterSyncIndicator } from './LetterSyncIndicator';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useCoverLetters, useSaveLetter } from '../../data/coverLetters';
import { syncLetterDrafts } from '../../data/letterSync';
import type { RootScreenProps } from '../../navigation/types';
import { editLetterDraft, findDirtyDraftKey, useLetterDraft } from '../../stores/letterDrafts';
import { SignInGate } from '../account/SignInGate';

type ScreenProps = RootScreenProps<'CoverLetterEditor'>;

export function CoverLetterEditorScreen(props: ScreenProps): ReactElement {
  const { params } = props.route;
  const [draftKey] = useState(() => params?.draftKey ?? findDirtyDraftKey(params?.letterId) ?? randomUUID());
  // The gate also unmounts the rich text editor, whose own copy of the text the next account must not see.
  return (
    <SignInGate action="keep writing" message="Anything you wrote is still on this phone.">
      <LetterEditor {...props} draftKey={draftKey} />
    </SignInGate>
  );
}

function LetterEditor({ navigation, route, draftKey }: ScreenProps & { draftKey: string }): ReactElement {
  const { letterId, returnToJobId, suggestedTitle = '' } = route.params ?? {};
  const query = useCoverLetters();
  const saving = useSaveLetter();
  const draft = useLetterDraft(draftKey);
  const letter = query.data?.find(({ id }) => id === letterId);

  useEffect(() => {
    navigation.setOptions({ headerRight: () => <LetterSyncIndicator draftKey={draftKey} /> });
    return () => void syncLetterDrafts();
  }, [navigation, draftKey]);

  function closeEditor(): void {
    // A second tap during the closing transition would close the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (letterId && !letter && !draft) {
    return (
      <QueryView query={query} subject="this letter">
        {() => (
          <ScrollScreen>
            <EmptyState
              icon="mail"
              tone="gray"
              title="This letter is gone"
              message="It was deleted, perhaps on another device."
              action={{ label: 'Go back', onPress: closeEditor }}
            />
          </ScrollScreen>
        )}
      </QueryView>
    );
  }

  const { title, body } = draft?.content ??
    letter ?? { title: truncateText(suggestedTitle, MAX_LETTER_TITLE_LENGTH), body: '' };

  function attachLetter(jobId: number): void {
    function returnToJob(coverLetterId: number | undefined): void {
      navigation.popTo('JobDetail', { jobId, isApplying: true, coverLetterId });
    }
    if (draft) saving.mutate(draftKey, { onSuccess: returnToJob });
    else returnToJob(letterId);
  }

  const action = returnToJobId
    ? {
        label: 'Use this letter',
        onPress: () => attachLetter(returnToJobId),
        isBusy: saving.isPending,
        isDisabled: !getLetterExcerpt(body) || !isWithinLetterLimits({ title, body }),
      }
    : { label: 'Done', onPress: closeEditor };

  return (
    <LetterForm
      content={{ title, body }}
      onChange={(changes) => editLetterDraft(draftKey, { title, ...changes }, letter)}
      action={action}
    />
  );
}
