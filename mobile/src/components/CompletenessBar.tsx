import type { Cv } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { ProgressBar } from './ProgressBar';

/** Amber until the CV is complete enough to apply with. */
export function CompletenessBar({ cv }: { cv: Pick<Cv, 'completeness' | 'requiredCompleteness'> }): ReactElement {
  const color = cv.completeness >= cv.requiredCompleteness ? 'accent' : 'amber';
  return <ProgressBar label="CV completeness" percent={cv.completeness} color={color} />;
}
