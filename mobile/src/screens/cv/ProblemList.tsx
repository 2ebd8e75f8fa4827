import { CV_SECTION_LABELS, type CvLocation } from '@jobfinch/core/cv';
import { joinFacts } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { isEntrySection } from './locations';
import { Banner } from '../../components/Banner';
import { ListRow, RowGroup } from '../../components/ListRow';
import { revertCvEdits } from '../../data/cv';
import { useServices } from '../../services';
import { useCvDraft } from '../../stores/cvDraft';

/** Why the server refused the draft. Each reason opens the form in which the user can correct it. */
export function ProblemList({ onOpen }: { onOpen: (location: CvLocation) => void }): ReactElement | null {
  const { confirmAction } = useServices();
  const problems = useCvDraft((draft) => draft?.problems);
  if (!problems?.length) return null;

  async function discardEdits(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard your latest changes?',
      message: 'Your CV goes back to how it was when it last synced.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) revertCvEdits();
  }

  return (
    <>
      <Banner
        tone="red"
        icon="cloud-offline-outline"
        message="Your changes are only on this phone until you fix this."
        action={{ label: 'Discard', onPress: discardEdits }}
      />
      <RowGroup>
        {problems.map(({ location, subject, message }) => (
          <ListRow
            key={JSON.stringify([location, subject])}
            icon="alert-circle"
            tone="red"
            title={joinFacts(CV_SECTION_LABELS[location.section], subject)}
            subtitle={message}
            // A whole list has no form: the user deletes an entry from its card.
            onPress={isEntrySection(location.section) && !location.entryId ? undefined : () => onOpen(location)}
          />
        ))}
      </RowGroup>
    </>
  );
}
