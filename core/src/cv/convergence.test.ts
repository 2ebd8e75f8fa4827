import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { zCvSection, type Cv } from '../api';
import { getCvContent, moveSection, type CvContent } from './content';
import { isDraftDirty } from './draft';
import { addSkill, getLanguageId, removeSkill, upsertEntry } from './entries';
import { buildEducation, buildExperience, buildSkills } from './testing/fixtures';
import { deliverRequest, SimulatedDevice, SimulatedServer } from './testing/simulation';

const SEED = 20270109;
const RUN_COUNT = 500;

type Edit = (cv: CvContent) => CvContent;

// Small domains make edits collide and undo each other.
const textArbitrary = fc.constantFrom('a', 'b', 'c');

function createEntryEdits<Name extends 'experiences' | 'educations'>(
  name: Name,
  buildEntry: (fields: { id: string }) => CvContent[Name][number],
  fields: string[],
): fc.Arbitrary<Edit>[] {
  return [
    textArbitrary.map((id) => (cv) => {
      const otherEntries = cv[name].filter((entry) => entry.id !== id);
      return {
        ...cv,
        [name]: otherEntries.length < cv[name].length ? otherEntries : [...otherEntries, buildEntry({ id })],
      };
    }),
    fc.tuple(textArbitrary, fc.constantFrom(...fields), textArbitrary).map(([id, field, text]) => (cv) => ({
      ...cv,
      [name]: cv[name].map((entry) => (entry.id === id ? { ...entry, [field]: text } : entry)),
    })),
  ];
}

const editArbitrary = fc.oneof<fc.Arbitrary<Edit>[]>(
  fc
    .tuple(fc.constantFrom('headline', 'about', 'phone'), textArbitrary)
    .map(([name, text]) => (cv) => ({ ...cv, [name]: text })),
  textArbitrary.map(
    (id) => (cv) => (cv.skills.some((skill) => skill.id === id) ? removeSkill(cv, id) : addSkill(cv, { id, name: id })),
  ),
  fc
    .record({ name: textArbitrary, level: fc.constantFrom('A1', 'C1') })
    .map((language) => (cv) => ({ ...cv, languages: upsertEntry(cv.languages, language, getLanguageId) })),
  fc
    .constantFrom(...zCvSection.options)
    .map((section) => (cv) => ({ ...cv, sectionOrder: moveSection(cv.sectionOrder, section, 0) })),
  ...createEntryEdits('experiences', buildExperience, ['title', 'company']),
  ...createEntryEdits('educations', buildEducation, ['degree', 'field']),
);

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'push',
    'push',
    'pull',
    'handle',
    'respond',
    'respond',
    'drop',
    'restart',
  ),
  edit: editArbitrary,
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Maps each independently editable field to its value. An entry's own path records that it exists. */
function flattenContent({ skills, experiences, educations, languages, ...fields }: CvContent): Record<string, string> {
  return Object.fromEntries([
    ...Object.entries(fields).map(([name, value]) => [name, String(value)]),
    ...skills.map(({ id }) => [`skills.${id}`, 'exists']),
    ...languages.map(({ name, level }) => [`languages.${name}`, level]),
    ...Object.entries({ experiences, educations }).flatMap(([listName, entries]) =>
      entries.flatMap((entry) => [
        [`${listName}.${entry.id}`, 'exists'],
        ...Object.entries(entry).map(([name, value]) => [`${listName}.${entry.id}.${name}`, String(value)]),
      ]),
    ),
  ]);
}

/** Holds a device's requests until a step lets the server handle one, delivers its response, or drops it. */
function createNetwork(device: SimulatedDevice) {
  const requests: { handleOnce: () => Promise<Cv>; isHandled: boolean; settle?: (result: Promise<Cv>) => void }[] = [];
  device.transport = (handleRequest) =>
    new Promise((settle) => {
      let response: Promise<Cv> | undefined;
      requests.push({
        settle,
        isHandled: false,
        handleOnce() {
          this.isHandled = true;
          return (response ??= deliverRequest(handleRequest));
        },
      });
    });

  function settleRequest(isDropped: boolean): void {
    const request = requests.find(({ settle }) => settle);
    request?.settle?.(isDropped ? Promise.reject(new Error('Timeout')) : request.handleOnce());
    delete request?.settle;
  }

  return {
    // A request that has timed out, or whose app was killed, can still reach the server.
    handleRequest: () => requests.find(({ isHandled }) => !isHandled)?.handleOnce(),
    settleRequest,
    restoreConnection: () => {
      device.transport = deliverRequest;
      requests.forEach(() => settleRequest(true));
    },
  };
}

/** Runs `steps`, then syncs both devices. Returns the last value that each device gave each field. */
async function runSteps(devices: SimulatedDevice[], steps: Step[]): Promise<Map<string, string | undefined>[]> {
  const networks = devices.map(createNetwork);
  const editLogs = devices.map(() => new Map<string, string | undefined>());
  for (const { deviceIndex, action, edit } of steps) {
    const [device, network, editLog] = [devices[deviceIndex]!, networks[deviceIndex]!, editLogs[deviceIndex]!];
    const actions = {
      edit: () => {
        const [before, after] = [flattenContent(device.draft.content), flattenContent(edit(device.draft.content))];
        for (const path in { ...before, ...after }) if (before[path] !== after[path]) editLog.set(path, after[path]);
        device.engine.editContent(edit);
      },
      push: device.engine.pushEdits,
      pull: device.engine.pullCv,
      handle: network.handleRequest,
      respond: () => network.settleRequest(false),
      drop: () => network.settleRequest(true),
      restart: () => device.restartApp(),
    };
    Promise.resolve<unknown>(actions[action]()).catch(() => undefined);
    await vi.runAllTimersAsync();
  }
  for (const network of networks) network.restoreConnection();
  for (const device of devices) await device.engine.pushEdits();
  for (const device of devices) await device.engine.pullCv();
  return editLogs;
}

function findLostEdits(editLogs: Map<string, string | undefined>[], result: Record<string, string>): string[] {
  return editLogs.flatMap((editLog, deviceIndex) => {
    const otherLog = editLogs[1 - deviceIndex]!;
    return [...editLog.keys()].filter((path) => {
      if (result[path] === editLog.get(path)) return false;
      if (otherLog.has(path) && result[path] === otherLog.get(path)) return false;
      // Adding or deleting an entry changes all of its fields, so it conflicts with any other edit of that entry.
      const entryPrefix = `${path.split('.', 2).join('.')}.`;
      const isAddedOrDeleted = editLogs.some((log) => log.has(`${entryPrefix}id`));
      return !(isAddedOrDeleted && [...otherLog.keys()].some((otherPath) => otherPath.startsWith(entryPrefix)));
    });
  });
}

test(
  'two devices converge and lose no edit, except where both changed one field',
  { timeout: 120_000 },
  async ({ onTestFinished }) => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const roundsArbitrary = fc.array(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), {
      minLength: 1,
      maxLength: 3,
    });

    await fc.assert(
      fc.asyncProperty(roundsArbitrary, async (rounds) => {
        const server = new SimulatedServer({
          skills: buildSkills('a'),
          experiences: [buildExperience({ id: 'a' }), buildExperience({ id: 'b' })],
          educations: [buildEducation({ id: 'a' })],
        });
        const devices = [new SimulatedDevice(server), new SimulatedDevice(server)];
        for (const steps of rounds) {
          const editLogs = await runSteps(devices, steps);

          const content = getCvContent(server.cv);
          expect(devices.map(({ draft }) => draft.content)).toEqual([content, content]);
          expect(devices.some(({ draft }) => isDraftDirty(draft))).toBe(false);
          expect(findLostEdits(editLogs, flattenContent(content))).toEqual([]);
        }
      }),
      { seed: SEED, numRuns: RUN_COUNT },
    );
  },
);
