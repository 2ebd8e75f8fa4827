import type { CompletenessItem, Cv } from '@jobfinch/core/api';
import { formatCount } from '@jobfinch/core/format';

import type { IconName } from './Icon';

export const COMPLETENESS_ITEMS: Record<CompletenessItem, { label: string; icon: IconName }> = {
  experience: { label: 'Add experience or education', icon: 'briefcase' },
  skills: { label: 'Add 3 skills', icon: 'sparkles' },
  name: { label: 'Add your name', icon: 'person' },
  headline: { label: 'Add a headline', icon: 'megaphone' },
  phone: { label: 'Add your phone', icon: 'call' },
  about: { label: 'Write about yourself', icon: 'document-text' },
  photo: { label: 'Add a photo', icon: 'camera' },
};

/** The item's label, or "Add 1 more skill" for a CV that has some of the required skills. */
export function formatMissingItem(cv: Cv, item: CompletenessItem): string {
  const remainingCount = cv.requiredSkillCount - cv.skills.length;
  const isPartlyEarned = item === 'skills' && cv.skills.length > 0 && remainingCount > 0;
  return isPartlyEarned ? `Add ${formatCount(remainingCount, 'more skill')}` : COMPLETENESS_ITEMS[item].label;
}

/** "Next: add a photo (+10)", or null for a complete CV. */
export function formatNextStep(cv: Cv): string | null {
  const [next] = cv.missingItems;
  return next ? `Next: ${formatMissingItem(cv, next.item).toLowerCase()} (+${next.points})` : null;
}
