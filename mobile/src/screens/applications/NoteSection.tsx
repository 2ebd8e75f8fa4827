import type { ApplicationDetail } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { Badge, BadgeGroup } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { ListRow, RowGroup } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNoteDraft } from '../../stores/noteDrafts';

export function NoteSection({ application }: { application: ApplicationDetail }): ReactElement {
  const navigation = useAppNavigation();
  const draft = useNoteDraft(application.id);
  const text = draft || application.note;

  function openEditor(): void {
    navigation.navigate('ApplicationNote', { applicationId: application.id });
  }

  if (!text) {
    return (
      <RowGroup>
        <ListRow icon="create" title="Add a private note" subtitle="Only you can see it" onPress={openEditor} />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionHeader
        title="Private note"
        action={{ label: 'Edit', accessibilityLabel: 'Edit note', onPress: openEditor }}
      />
      <Card>
        <Text selectable>{text}</Text>
        {draft ? (
          <BadgeGroup>
            <Badge tone="amber" icon="phone-portrait-outline" label="Draft, only on this phone" />
          </BadgeGroup>
        ) : (
          <IconLine icon="lock-closed-outline" text="Only you can see this." />
        )}
      </Card>
    </>
  );
}
