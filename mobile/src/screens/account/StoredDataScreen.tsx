import type { ReactElement } from 'react';

import { Introduction } from './Introduction';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';

export function StoredDataScreen(): ReactElement {
  return (
    <ScrollScreen>
      <Introduction
        picture={<IconTile icon="shield-checkmark" tone="green" size={64} />}
        title="What Jobfinch stores"
        message="Only what your job search needs. The app has no ads and no trackers."
      />
      <RowGroup>
        <ListRow
          icon="cloud"
          title="In your account"
          subtitle="Your email, time zone and settings, CV and photo, cover letters, applications and notes, saved and hidden jobs, subscriptions, alerts, and messages to us. If you use Google, your Google account’s ID."
        />
        <ListRow
          icon="business"
          tone="violet"
          title="With employers"
          subtitle="Nothing until you apply. That employer then gets your email, and your CV, photo and letter as you sent them. They never see your notes."
        />
        <ListRow
          icon="phone-portrait"
          tone="gray"
          title="On this phone"
          subtitle="Your sign-in, unsent edits, recent searches, and copies of what you’ve opened so you can read it offline. Signing out removes them."
        />
      </RowGroup>
    </ScrollScreen>
  );
}
