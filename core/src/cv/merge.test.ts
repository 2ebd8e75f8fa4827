import { expect, test } from 'vitest';

import type { Experience } from '../api';
import type { CvContent } from './content';
import { mergeCv } from './merge';
import { buildContent, buildEducation, buildExperience, buildSkills } from './testing/fixtures';

function mergeField<Name extends keyof CvContent>(
  name: Name,
  { base, local, remote }: Record<'base' | 'local' | 'remote', CvContent[Name]>,
): CvContent[Name] {
  return mergeCv(buildContent({ [name]: base }), buildContent({ [name]: local }), buildContent({ [name]: remote }))[
    name
  ];
}

function mergeExperienceEdits(local: Partial<Experience> | null, remote: Partial<Experience> | null): Experience[] {
  return mergeField('experiences', {
    base: [buildExperience()],
    local: local ? [buildExperience(local)] : [],
    remote: remote ? [buildExperience(remote)] : [],
  });
}

test('the local value wins where both sides changed a field', () => {
  expect(mergeField('headline', { base: 'Cook', local: 'Chef', remote: 'Baker' })).toBe('Chef');
});

test('a field that the other side cleared stays cleared', () => {
  expect(mergeField('phone', { base: '123', local: '123', remote: null })).toBeNull();
});

test('skills merge as a set', () => {
  const sides = { base: buildSkills('a', 'b'), local: buildSkills('b', 'c', 'e'), remote: buildSkills('a', 'd', 'e') };

  expect(mergeField('skills', sides)).toEqual(buildSkills('d', 'e', 'c'));
});

test('the section order merges as one field', () => {
  const merged = mergeField('sectionOrder', {
    base: ['about', 'skills', 'education'],
    local: ['skills', 'about', 'education'],
    remote: ['about', 'education', 'skills'],
  });

  expect(merged).toEqual(['skills', 'about', 'education']);
});

test('edits to different fields of one entry are both kept', () => {
  expect(mergeExperienceEdits({ title: 'Head Chef' }, { company: 'Elm' })).toEqual([
    buildExperience({ title: 'Head Chef', company: 'Elm' }),
  ]);
});

test.each([
  [{ title: 'Head Chef' }, null],
  [null, { title: 'Head Chef' }],
])('an edit beats a deletion: local %j, remote %j', (local, remote) => {
  expect(mergeExperienceEdits(local, remote)).toEqual([buildExperience({ title: 'Head Chef' })]);
});

test('a local end date beats a remote switch to current', () => {
  expect(mergeExperienceEdits({ end: '2023-05' }, { end: null, current: true })).toEqual([
    buildExperience({ end: '2023-05' }),
  ]);
});

test('the local period wins if the merged job would end before its start', () => {
  expect(mergeExperienceEdits({ start: '2022-06' }, { end: '2021-01' })).toEqual([
    buildExperience({ start: '2022-06' }),
  ]);
});

test('the local period wins if the merged education would end before its start', () => {
  const local = [buildEducation({ start: 2018 })];

  expect(
    mergeField('educations', { base: [buildEducation()], local, remote: [buildEducation({ end: 2016 })] }),
  ).toEqual(local);
});

test('entries added on both sides are listed newest first', () => {
  const currentJob = buildExperience({ id: 'current', start: '2010-01', end: null, current: true });

  expect(mergeField('experiences', { base: [], local: [currentJob], remote: [buildExperience()] })).toEqual([
    currentJob,
    buildExperience(),
  ]);
});

test('a language added on both sides is listed once', () => {
  const merged = mergeField('languages', {
    base: [],
    local: [{ name: 'Urdu', level: 'C1' }],
    remote: [{ name: 'urdu', level: 'A1' }],
  });

  expect(merged).toEqual([{ name: 'Urdu', level: 'C1' }]);
});
