import type { MissingSkill, TrainingSummary } from '../api';
import { formatCount, formatDate, joinFacts, TRAINING_FORMAT_LABELS } from '../format';

type TrainingOffer = { training: TrainingSummary; skillNames: string[] };

export function describeSkillCoverage(sharedCount: number, skillCount: number): string {
  if (sharedCount === 0) return `This job asks for ${formatCount(skillCount, 'skill')}`;
  if (sharedCount < skillCount) return `You have ${sharedCount} of ${skillCount} skills`;
  return skillCount === 1 ? 'You have the skill for this job' : 'You have every skill for this job';
}

/** One offer for each training, those that teach the most missing skills first. */
export function groupSkillsByTraining(missingSkills: MissingSkill[]): TrainingOffer[] {
  const offers = new Map<number, TrainingOffer>();
  for (const { skill, training } of missingSkills) {
    if (!training) continue;
    const skillNames = offers.get(training.id)?.skillNames ?? [];
    offers.set(training.id, { training, skillNames: [...skillNames, skill.name] });
  }
  return [...offers.values()].sort((first, second) => second.skillNames.length - first.skillNames.length);
}

/** "Online · starts 18 January" or "Leeds · starts 21 January". */
export function describeTrainingStart({ format, region, startDate }: TrainingSummary, now = new Date()): string {
  const location = format === 'classroom' && region ? region.name : TRAINING_FORMAT_LABELS[format];
  return joinFacts(location, `starts ${formatDate(startDate, 'long', now)}`);
}
