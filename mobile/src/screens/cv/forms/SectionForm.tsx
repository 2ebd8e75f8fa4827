import type { ReactElement, ReactNode } from 'react';

import type { CvFormActions } from './useCvForm';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FormScreen } from '../../../components/FormScreen';

export function SectionForm({
  finishForm,
  deleteEntry,
  children,
}: CvFormActions & { children: ReactNode }): ReactElement {
  return (
    <FormScreen
      footer={
        <ButtonRow>
          {deleteEntry && <Button variant="danger" label="Delete" onPress={deleteEntry} />}
          <Button label="Done" onPress={finishForm} />
        </ButtonRow>
      }
    >
      {children}
    </FormScreen>
  );
}
