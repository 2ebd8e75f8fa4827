import { formatCount } from './text';

const RESPONSIVE_RATE = 0.5;

/** 0.916 → "92%". */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Rounds up, so that "within 3 days" is true of a median of 2.4. */
export function formatResponseDays(medianResponseDays: number): string {
  return formatCount(Math.max(1, Math.ceil(medianResponseDays)), 'day');
}

/** "Answers 92% of applicants, usually within 3 days", or null for an employer with too few applications. */
export function describeResponseStats({
  responseRate,
  medianResponseDays,
}: {
  responseRate: number | null;
  medianResponseDays: number | null;
}): { text: string; isResponsive: boolean } | null {
  if (responseRate === null) return null;
  const delayText = medianResponseDays === null ? '' : `, usually within ${formatResponseDays(medianResponseDays)}`;
  return {
    text: `Answers ${formatPercent(responseRate)} of applicants${delayText}`,
    isResponsive: responseRate >= RESPONSIVE_RATE,
  };
}
