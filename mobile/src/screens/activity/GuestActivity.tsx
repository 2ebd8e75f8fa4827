import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { requireSignIn } from '../../data/session';

export function GuestActivity(): ReactElement {
  return (
    <ScrollScreen>
      <EmptyState
        icon="pulse"
        title="Your job search, in one place"
        message="Sign in to keep track of it all."
        action={{ label: 'Sign in or register', onPress: () => requireSignIn({ action: 'see your activity' }) }}
      />
      <RowGroup>
        <ListRow
          icon="paper-plane"
          title="Follow every application"
          subtitle="See when it’s viewed or shortlisted, and read the employer’s messages."
        />
        <ListRow
          icon="bookmark"
          tone="violet"
          title="Save jobs for later"
          subtitle="We remind you two days before a saved job closes."
        />
        <ListRow
          icon="notifications"
          tone="green"
          title="Hear about new jobs first"
          subtitle="Get alerts right away or each morning."
        />
      </RowGroup>
    </ScrollScreen>
  );
}
