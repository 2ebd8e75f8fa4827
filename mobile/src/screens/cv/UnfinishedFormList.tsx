import { CV_SECTION_LABELS, getLocationKey, type CvLocation } from '@jobfinch/core/cv';
import { truncateText } from '@jobfinch/core/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { showUndoToast } from './undo';
import { IconButton } from '../../components/IconButton';
import { ListRow, RowGroup } from '../../components/ListRow';
import {
  deleteUnfinishedForm,
  useUnfinishedForms,
  writeUnfinishedForm,
  type UnfinishedForm,
} from '../../stores/cvForms';

const MAX_DESCRIPTION_LENGTH = 60;

function discardForm(form: UnfinishedForm): void {
  deleteUnfinishedForm(form.location);
  showUndoToast('Unfinished changes discarded', () => writeUnfinishedForm(form));
}

export function UnfinishedFormList({ onOpen }: { onOpen: (location: CvLocation) => void }): ReactElement | null {
  const forms = useUnfinishedForms();
  if (forms.length === 0) return null;
  return (
    <RowGroup>
      {forms.map((form) => {
        const name = CV_SECTION_LABELS[form.location.section].toLowerCase();
        return (
          <ListRow
            key={getLocationKey(form.location)}
            icon="pencil"
            tone="amber"
            title={`Finish editing ${name}`}
            subtitle={truncateText(form.description, MAX_DESCRIPTION_LENGTH) || 'Not on your CV yet'}
            onPress={() => onOpen(form.location)}
            control={
              <IconButton
                icon="trash-outline"
                color="muted"
                label={`Discard unfinished ${name}`}
                onPress={() => discardForm(form)}
                style={styles.discard}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ discard: { marginRight: -10 } });
