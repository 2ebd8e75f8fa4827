export { expect } from '@playwright/test';

export { getRelativeDate } from '../../dev/clients/dates';
export type { Employer, JobFields, PostedJob } from '../../dev/clients/employer';
export type { CvFields, Seeker } from '../../dev/clients/seeker';
export { SAMPLE_CV } from '../../dev/sample/cv';
export { SUPPORT_EMAIL } from '../../dev/stack/config';
export * from './app';
export * from './data';
export * from './gestures';
export * from './network';
export * from './sampleData';
export { scene } from './scene';
export { getApiUrl, getPreviewUrl } from './stack';
export { test } from './test';
