import type { ApplicationDetail } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useWithdrawApplication } from '../../data/applications';
import { useServices } from '../../services';

export function WithdrawButton({ application }: { application: ApplicationDetail }): ReactElement {
  const { confirmAction } = useServices();
  const withdrawMutation = useWithdrawApplication(application.id);

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Withdraw this application?',
      message: `This is final. ${application.job.company.name} will see that you withdrew, and you can’t apply to this job again.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) withdrawMutation.mutate();
  }

  return (
    <Button
      variant="danger"
      label="Withdraw application"
      isBusy={withdrawMutation.isPending}
      onPress={confirmWithdrawal}
    />
  );
}
