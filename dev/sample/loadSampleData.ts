import { prepareActiveSeeker } from './activeSeeker';
import { Market } from './market';
import { preparePastApplicants } from './pastApplicants';
import { replayEvents } from './timeline';
import { type Seeker, signInSeeker } from '../clients/seeker';
import type { StackConfig } from '../stack/config';

export const NEW_SEEKER_EMAIL = 'sam@example.com';
export const ACTIVE_SEEKER_EMAIL = 'maya@example.com';

/** Fills an installation that has the base catalogs and nothing else. */
export async function loadSampleData(config: StackConfig): Promise<{ market: Market; activeSeeker: Seeker }> {
  const market = new Market();
  await market.createCompanies(config);
  await market.postTrainings();
  await signInSeeker(config, NEW_SEEKER_EMAIL);
  const activeSeeker = await signInSeeker(config, ACTIVE_SEEKER_EMAIL);
  await replayEvents(config, [
    ...market.listJobEvents(),
    ...(await preparePastApplicants(config, market)),
    ...(await prepareActiveSeeker(config, market, activeSeeker)),
  ]);
  return { market, activeSeeker };
}
