import { writeFileSync } from 'node:fs';

import { test as setup } from '@playwright/test';

import { SAMPLE_INDEX_PATH, type SampleIndex } from './sampleData';
import { getStackConfig } from './stack';
import { loadSampleData } from '../../dev/sample/loadSampleData';

setup('load the sample data', async () => {
  setup.slow();
  const { market, activeSeeker } = await loadSampleData(getStackConfig());
  const index: SampleIndex = {
    seeker: activeSeeker.session,
    employers: market.employers.map((employer) => employer.account),
    jobs: market.jobs,
    trainings: market.trainings,
  };
  writeFileSync(SAMPLE_INDEX_PATH, JSON.stringify(index));
});
