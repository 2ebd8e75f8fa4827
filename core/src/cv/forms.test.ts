import { expect, test } from 'vitest';

import { aboutForm, createLanguageForm, educationForm, experienceForm, personalForm } from './forms';
import { getSavableValues, resumeForm, writeChangedValues } from './formState';
import { buildContent, buildEducation, buildExperience } from './testing/fixtures';

const SAVED_JOB = buildExperience();

test.each([
  ['job', experienceForm.schema.safeParse(buildExperience({ end: '2019-12' }))],
  ['education', educationForm.schema.safeParse(buildEducation({ end: 2014 }))],
])('an end before the start is an error on the end field: %s', (_name, result) => {
  expect(result.error?.issues).toMatchObject([{ path: ['end'], message: 'The end can’t be before the start.' }]);
});

test('a current job is saved without its end', () => {
  expect(getSavableValues(experienceForm, { ...SAVED_JOB, current: true }, SAVED_JOB)?.end).toBeNull();
});

test('a cleared phone is saved as null', () => {
  const saved = { fullName: 'Maya', headline: '', phone: '123', city: '' };

  const cv = writeChangedValues(personalForm, buildContent(saved), { ...saved, phone: '' }, saved);

  expect(cv.phone).toBeNull();
});

test.each([
  [2000, true],
  [2001, false],
])('%i emoji in About are valid: %s', (count, isValid) => {
  expect(aboutForm.schema.safeParse({ about: '😀'.repeat(count) }).success).toBe(isValid);
});

test('an invalid field keeps its initial value while the valid fields are saved', () => {
  const typed = { ...SAVED_JOB, title: '', description: 'Ran the grill.' };

  expect(getSavableValues(experienceForm, typed, SAVED_JOB)).toEqual({ ...SAVED_JOB, description: 'Ran the grill.' });
});

test('a new entry is not saved until it is valid', () => {
  const blank = experienceForm.createBlankValues('new');

  expect(getSavableValues(experienceForm, { ...blank, title: 'Chef' }, blank)).toBeUndefined();
});

test('an open form keeps another device’s edit of a different field', () => {
  const cv = buildContent({ experiences: [{ ...SAVED_JOB, company: 'Elm' }] });

  const { experiences } = writeChangedValues(experienceForm, cv, { ...SAVED_JOB, title: 'Head Chef' }, SAVED_JOB);

  expect(experiences).toMatchObject([{ title: 'Head Chef', company: 'Elm' }]);
});

test('a resumed form shows its unfinished input over the current values', () => {
  const cv = buildContent({ experiences: [{ ...SAVED_JOB, company: 'Elm' }] });

  const { typed } = resumeForm(experienceForm, cv, { saved: SAVED_JOB, typed: { ...SAVED_JOB, title: '' } });

  expect(typed).toMatchObject({ title: '', company: 'Elm' });
});

test('renaming a language replaces it', () => {
  const saved = { name: 'Urdo', level: 'B1' } as const;
  const cv = buildContent({ languages: [saved] });

  const { languages } = writeChangedValues(
    createLanguageForm(cv.languages, 'urdo'),
    cv,
    { ...saved, name: 'Urdu' },
    saved,
  );

  expect(languages).toEqual([{ name: 'Urdu', level: 'B1' }]);
});

test('a language that is already on the CV is refused', () => {
  const { schema } = createLanguageForm([{ name: 'Urdu', level: 'B1' }], '');

  expect(schema.safeParse({ name: ' URDU', level: 'C1' }).error?.issues).toMatchObject([{ path: ['name'] }]);
});
