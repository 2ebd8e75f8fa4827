import { describe, expect, it } from 'vitest';

import type { MissingSkill, TrainingSummary } from '../api';
import { describeSkillCoverage, describeTrainingStart, groupSkillsByTraining } from './skillGap';

const TRAINING: TrainingSummary = {
  id: 1,
  title: 'Dashboards',
  provider: 'Ledger School',
  startDate: '2027-01-18',
  endDate: '2027-02-12',
  format: 'online',
  regionId: null,
  region: null,
  hasStarted: false,
  priceText: 'Free',
};

function buildMissingSkill(name: string, trainingId?: number): MissingSkill {
  return { skill: { id: name, name }, training: trainingId ? { ...TRAINING, id: trainingId } : null };
}

describe('describeSkillCoverage', () => {
  it.each([
    [0, 1, 'This job asks for 1 skill'],
    [4, 5, 'You have 4 of 5 skills'],
    [1, 1, 'You have the skill for this job'],
    [3, 3, 'You have every skill for this job'],
  ])('describes %i of %i skills', (sharedCount, skillCount, expectedText) => {
    expect(describeSkillCoverage(sharedCount, skillCount)).toBe(expectedText);
  });
});

describe('groupSkillsByTraining', () => {
  it('puts the training that teaches the most skills first', () => {
    const skills = [buildMissingSkill('Excel', 1), buildMissingSkill('Power BI', 2), buildMissingSkill('Tableau', 2)];

    expect(groupSkillsByTraining(skills).map((offer) => offer.skillNames)).toEqual([
      ['Power BI', 'Tableau'],
      ['Excel'],
    ]);
  });

  it('omits a skill without a training', () => {
    expect(groupSkillsByTraining([buildMissingSkill('Excel')])).toEqual([]);
  });
});

describe('describeTrainingStart', () => {
  it.each<[string, Partial<TrainingSummary>]>([
    ['Online · starts 18 January', {}],
    ['Leeds · starts 18 January', { format: 'classroom', region: { id: 'leeds', name: 'Leeds' } }],
    ['Classroom · starts 18 January', { format: 'classroom' }],
  ])('returns "%s"', (expectedText, fields) => {
    expect(describeTrainingStart({ ...TRAINING, ...fields }, new Date(2027, 0, 9))).toBe(expectedText);
  });
});
