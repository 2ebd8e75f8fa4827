import { formatTimeOrDate } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { Banner } from './Banner';

/** `updatedAt` is 0 for data of unknown age. */
export function OfflineBanner({ subject, updatedAt }: { subject: string; updatedAt: number }): ReactElement {
  const origin = updatedAt === 0 ? 'as saved on this phone' : `from ${formatTimeOrDate(updatedAt)}`;
  return <Banner tone="amber" icon="cloud-offline-outline" message={`Offline. Showing ${subject} ${origin}.`} />;
}
