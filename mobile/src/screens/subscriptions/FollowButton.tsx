import type { CompanyReference } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { playSuccessHaptic } from '../../components/haptics';
import { showToast } from '../../components/toast';
import { requireSignIn } from '../../data/session';
import { useIsFollowing, useSetFollowing } from '../../data/subscriptions';
import { useRequestPushPermission } from '../../hooks/useRequestPushPermission';

export function FollowButton({ company }: { company: CompanyReference }): ReactElement {
  const isFollowing = useIsFollowing(company.id);
  const followMutation = useSetFollowing(company.id, true);
  const unfollowMutation = useSetFollowing(company.id, false);
  const requestPushPermission = useRequestPushPermission();

  function followCompany(): void {
    followMutation.mutate(undefined, {
      onSuccess: () => {
        playSuccessHaptic();
        showToast({ tone: 'success', title: `Following ${company.name}`, message: 'We’ll tell you about new jobs.' });
        requestPushPermission();
      },
    });
  }

  function unfollowCompany(): void {
    const action = { label: 'Undo', onPress: followCompany };
    unfollowMutation.mutate(undefined, {
      onSuccess: () => showToast({ tone: 'info', title: `Unfollowed ${company.name}`, action }),
    });
  }

  function signInAndFollow(): void {
    requireSignIn({ action: 'follow this company', subject: { title: company.name, company }, resume: followCompany });
  }

  return (
    <Button
      size="small"
      variant={isFollowing ? 'tonal' : 'primary'}
      icon={isFollowing ? 'checkmark' : 'notifications-outline'}
      label={isFollowing ? 'Following' : 'Follow'}
      isBusy={followMutation.isPending || unfollowMutation.isPending}
      onPress={isFollowing ? unfollowCompany : signInAndFollow}
    />
  );
}
