import { formatTimeOrDate } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { Banner } from './Banner';

export function OfflineBanner({ subject, updatedAt }: { subject: string; updatedAt: number }): ReactElement {
  return (
    <Banner
      tone="amber"
      icon="cloud-offline-outline"
      message={`Offline. Showing ${subject} from ${formatTimeOrDate(updatedAt)}.`}
    />
  );
}
