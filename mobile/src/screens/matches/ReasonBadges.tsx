import type { MatchReasons } from '@jobfinch/core/api';
import { describeMatchReasons, type ReasonLabel } from '@jobfinch/core/matching';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';

const REASON_ICONS: Record<ReasonLabel['kind'], IconName> = {
  skills: 'checkmark-circle',
  subscription: 'notifications',
  industry: 'briefcase',
};

/** Badges for a `BadgeGroup`, which say why a job or a training matches. */
export function ReasonBadges({ reasons, maxCount }: { reasons: MatchReasons; maxCount?: number }): ReactElement {
  const labels = describeMatchReasons(reasons).slice(0, maxCount);
  return (
    <>
      {labels.map(({ kind, text }) => (
        <Badge key={kind} tone="green" icon={REASON_ICONS[kind]} label={text} />
      ))}
    </>
  );
}
