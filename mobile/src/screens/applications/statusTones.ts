import type { ApplicationStatus } from '@jobfinch/core/api';

import type { Tone } from '../../theme';

export const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  submitted: 'blue',
  viewed: 'blue',
  in_review: 'amber',
  shortlisted: 'violet',
  rejected: 'red',
  hired: 'green',
  withdrawn: 'gray',
};
