export const JOB_TYPE_LABELS = {
  full_time: 'Full-time',
  part_time: 'Part-time',
  internship: 'Internship',
  remote: 'Remote',
  freelance: 'Freelance',
} as const;

export const APPLICATION_STATUS_LABELS = {
  submitted: 'Submitted',
  viewed: 'Viewed',
  in_review: 'In review',
  shortlisted: 'Shortlisted',
  rejected: 'Rejected',
  hired: 'Hired',
  withdrawn: 'Withdrawn',
} as const;

export const TRAINING_FORMAT_LABELS = { online: 'Online', classroom: 'Classroom' } as const;
