import { joinFacts } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { GuestActivity } from './GuestActivity';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabScreen } from '../../components/TabScreen';
import { useUnreadCount } from '../../data/notifications';
import type { ActivitySegment, TabScreenProps } from '../../navigation/types';
import { useIsSignedIn } from '../../stores/session';
import { AlertList } from '../alerts/AlertList';
import { ApplicationList } from '../applications/ApplicationList';
import { SavedJobList } from '../jobs/SavedJobList';

function SegmentList({ segment }: { segment: ActivitySegment }): ReactElement {
  if (segment === 'saved') return <SavedJobList />;
  if (segment === 'alerts') return <AlertList />;
  return <ApplicationList />;
}

export function ActivityScreen({ navigation, route }: TabScreenProps<'Activity'>): ReactElement {
  const isSignedIn = useIsSignedIn();
  const unreadCount = useUnreadCount();
  const segment = route.params?.segment ?? 'applications';
  return (
    <TabScreen
      icon="pulse"
      title="My Activity"
      controls={
        isSignedIn && (
          <SegmentedControl
            label="Activity"
            options={[
              { value: 'applications', label: 'Applications' },
              { value: 'saved', label: 'Saved' },
              { value: 'alerts', label: joinFacts('Alerts', unreadCount > 0 && String(unreadCount)) },
            ]}
            value={segment}
            onChange={(newSegment) => navigation.setParams({ segment: newSegment })}
          />
        )
      }
    >
      {isSignedIn ? <SegmentList segment={segment} /> : <GuestActivity />}
    </TabScreen>
  );
}
