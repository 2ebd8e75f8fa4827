import type { ReactElement } from 'react';

import { CvSummaryCard } from './CvSummaryCard';
import { ProfileSkeleton } from './ProfileSkeleton';
import { ListRow, RowGroup } from '../../components/ListRow';
import { QueryPlaceholder, StaleDataBanner } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useCoverLetters } from '../../data/coverLetters';
import { useCv } from '../../data/cv';
import { invalidateTags } from '../../data/queryClient';
import { useHasUnsyncedEdits, useSignOut } from '../../data/signOut';
import { useSubscriptions } from '../../data/subscriptions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services';

export function SeekerProfile(): ReactElement {
  const navigation = useAppNavigation();
  const { confirmAction } = useServices();
  const cvQuery = useCv();
  const letterCount = useCoverLetters().data?.length;
  const subscriptionCount = useSubscriptions().data?.items.length;
  const hasUnsyncedEdits = useHasUnsyncedEdits();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Sign out and lose your edits?',
      message: 'Some changes to your CV, letters or notes are only on this phone. Signing out deletes them.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  const placeholder = <QueryPlaceholder query={cvQuery} subject="your CV" skeleton={<ProfileSkeleton />} />;
  // The card's height depends on the CV, so rows shown before it has loaded would move during a tap.
  if (!cvQuery.data && cvQuery.fetchStatus === 'fetching') return <ScrollScreen>{placeholder}</ScrollScreen>;
  return (
    <>
      <StaleDataBanner query={cvQuery} subject="your profile" hasData={cvQuery.data !== undefined} />
      <ScrollScreen onRefresh={() => invalidateTags('cv', 'cover-letters', 'subscriptions')}>
        {cvQuery.data ? <CvSummaryCard cv={cvQuery.data} /> : placeholder}
        <RowGroup>
          <ListRow
            icon="mail"
            title="Cover letters"
            value={letterCount ? String(letterCount) : undefined}
            onPress={() => navigation.navigate('CoverLetters')}
          />
          <ListRow
            icon="notifications"
            title="Subscriptions"
            value={subscriptionCount ? String(subscriptionCount) : undefined}
            onPress={() => navigation.navigate('Subscriptions')}
          />
          <ListRow icon="chatbubbles" title="Contact us" onPress={() => navigation.navigate('Contact')} />
          <ListRow icon="settings" title="Settings" onPress={() => navigation.navigate('Settings')} />
        </RowGroup>
        <RowGroup>
          <ListRow icon="log-out" tone="gray" title="Sign out" onPress={hasUnsyncedEdits ? confirmSignOut : signOut} />
          <ListRow
            icon="trash"
            tone="red"
            title="Delete account"
            titleColor="red"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollScreen>
    </>
  );
}
