import type { MatchReasons } from '../api';

export type ReasonLabel = { kind: 'skills' | 'subscription' | 'industry'; text: string };

function describeSharedSkills({ sharedSkills, skillCount }: MatchReasons): string | undefined {
  if (sharedSkills.length > 1) return `${sharedSkills.length} of ${skillCount} skills match`;
  return sharedSkills[0] && `You have ${sharedSkills[0].name}`;
}

function describeSubscriptions({ subscriptions }: MatchReasons): string | undefined {
  const [subscription] = subscriptions;
  if (subscriptions.length > 1) return `${subscriptions.length} job alerts match`;
  if (subscription?.isFollowList) return 'A company you follow';
  return subscription && `Your “${subscription.name}” alert`;
}

/** At most one label of each kind, the most specific first. */
export function describeMatchReasons(reasons: MatchReasons): ReasonLabel[] {
  const labels: Partial<ReasonLabel>[] = [
    { kind: 'skills', text: describeSharedSkills(reasons) },
    { kind: 'subscription', text: describeSubscriptions(reasons) },
    { kind: 'industry', text: reasons.industry ? `Your ${reasons.industry.name} experience` : undefined },
  ];
  return labels.filter((label): label is ReasonLabel => label.text !== undefined);
}
