import type { ReactElement } from 'react';

import { Introduction } from './Introduction';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { showToast } from '../../components/toast';
import { useDownloadAccountData } from '../../data/account';
import { useDeleteAccount } from '../../data/deleteAccount';
import { requireSignIn } from '../../data/session';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>): ReactElement {
  const { confirmAction } = useServices();
  const deleteAccount = useDeleteAccount(() => {
    // This also closes the Sign in screen that a 401 has opened.
    navigation.popToTop();
    showToast({ tone: 'info', title: 'Your account will be deleted', message: 'We’ve emailed you the details.' });
  });
  const downloadData = useDownloadAccountData();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: 'You’ll be signed out now. After 28 days this can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <ScrollScreen
      footer={
        <>
          <Button
            variant="link"
            icon="download-outline"
            label="Download my data first"
            isBusy={downloadData.isPending}
            onPress={downloadData.mutate}
          />
          <Button
            variant="danger"
            label="Delete my account"
            isBusy={deleteAccount.isPending}
            onPress={() => requireSignIn({ action: 'delete your account', resume: confirmDeletion })}
          />
        </>
      }
    >
      <Introduction
        image={<IconTile icon="trash" tone="red" size={64} />}
        title="Delete your account"
        message="If you change your mind, sign in within 28 days and keep everything."
      />
      <RowGroup>
        <ListRow
          icon="eye-off"
          tone="amber"
          title="Right away"
          subtitle="You’re signed out everywhere, alerts stop, and employers no longer see your details in Jobfinch."
        />
        <ListRow
          icon="calendar"
          tone="red"
          title="After 28 days"
          subtitle="Your CV, photo, letters, messages and everything else about you are deleted for good."
        />
        <ListRow
          icon="archive"
          tone="gray"
          title="What stays"
          subtitle="The job and status history of each application, without your name."
        />
      </RowGroup>
    </ScrollScreen>
  );
}
