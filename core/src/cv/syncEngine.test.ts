import { beforeEach, describe, expect, test } from 'vitest';

import { isDraftDirty } from './draft';
import { buildContent, buildCv, buildExperience, buildSkills } from './testing/fixtures';
import { deliverRequest, SimulatedDevice, SimulatedServer } from './testing/simulation';

let server: SimulatedServer;
let device: SimulatedDevice;

beforeEach(() => {
  server = new SimulatedServer();
  device = new SimulatedDevice(server);
});

/** Runs `interruption` between the server's handling of the next request and its response. */
function interruptNextResponse(interruption: () => unknown): void {
  device.transport = async (handleRequest) => {
    device.transport = deliverRequest;
    try {
      return handleRequest();
    } finally {
      await interruption();
    }
  };
}

async function pushWithDroppedResponse(): Promise<void> {
  interruptNextResponse(() => Promise.reject(new Error('Timeout')));
  await expect(device.engine.pushEdits()).rejects.toThrow('Timeout');
}

async function saveOnOtherDevice(headline: string): Promise<void> {
  const otherDevice = new SimulatedDevice(server);
  otherDevice.editFields({ headline });
  await otherDevice.engine.pushEdits();
}

test('an offline edit and another device’s edit are both kept', async () => {
  device.editFields({ about: 'Written offline' });
  await saveOnOtherDevice('Chef');

  await device.engine.pushEdits();

  expect(server.cv).toMatchObject({ about: 'Written offline', headline: 'Chef' });
});

test('the draft stays dirty until the server confirms it', async () => {
  device.editFields({ about: 'Hello' });

  await pushWithDroppedResponse();

  expect(isDraftDirty(device.draft)).toBe(true);
});

test('a write whose response was dropped is not stored twice', async () => {
  device.editFields({ experiences: [buildExperience()] });
  await pushWithDroppedResponse();

  await device.engine.pushEdits();

  expect(server.cv).toMatchObject({ version: 2, experiences: [buildExperience()] });
});

test('undoing a write whose response was dropped reaches the server after a restart', async () => {
  device.editFields({ skills: buildSkills('SQL') });
  await pushWithDroppedResponse();
  device.editFields({ skills: [] });
  device.restartApp();

  await device.engine.pushEdits();

  expect(server.cv.skills).toEqual([]);
});

test('an edit made during a request is sent before pushEdits resolves', async () => {
  device.editFields({ about: 'First' });
  interruptNextResponse(() => device.editFields({ about: 'Second' }));

  await device.engine.pushEdits();

  expect(server.cv.about).toBe('Second');
});

test('concurrent pushes send one write', async () => {
  device.editFields({ about: 'Hello' });

  await Promise.all([device.engine.pushEdits(), device.engine.pushEdits()]);

  expect(server.cv.version).toBe(2);
});

test('the draft adopts the text as the server normalized it', async () => {
  device.editFields({ about: ' Hello ' });

  await device.engine.pushEdits();

  expect(device.draft.content.about).toBe('Hello');
});

test('a pull shows remote edits beside unsynced ones', async () => {
  device.editFields({ about: 'Unsynced' });
  await saveOnOtherDevice('Chef');

  await device.engine.pullCv();

  expect(device.draft.content).toMatchObject({ about: 'Unsynced', headline: 'Chef' });
});

test('a pull that a write overtook is ignored', async () => {
  device.editFields({ about: 'Newer' });
  interruptNextResponse(device.engine.pushEdits);

  await device.engine.pullCv();

  expect(device.draft.content.about).toBe('Newer');
});

test('a pull accepts the lower version of a restored database', async () => {
  server.cv = buildCv(buildContent({ about: 'From the backup' }), 0);

  await device.engine.pullCv();

  expect(device.draft.content.about).toBe('From the backup');
});

test('a photo response keeps unsynced edits', async () => {
  device.editFields({ about: 'Unsynced' });

  await device.engine.receiveCv({ ...server.cv, version: 2, photoUrl: '/images/1' });

  expect(device.draft).toMatchObject({ synced: { photoUrl: '/images/1' }, content: { about: 'Unsynced' } });
});

describe('a refused draft', () => {
  beforeEach(() => {
    server.validateInput = ({ experiences }) =>
      experiences?.[0]?.title === 'Invalid' ? { 'experiences.0.title': 'Not allowed' } : undefined;
    device.editFields({ about: 'Valid', experiences: [buildExperience({ title: 'Invalid' })] });
  });

  test('names the entry and the field', async () => {
    await expect(device.engine.pushEdits()).rejects.toThrow('422');

    expect(device.draft.problems).toEqual([
      {
        location: { section: 'experience', entryId: 'job', field: 'title' },
        subject: 'Invalid',
        message: 'Not allowed',
      },
    ]);
  });

  test('syncs whole once it is corrected', async () => {
    await expect(device.engine.pushEdits()).rejects.toThrow('422');
    device.editFields({ experiences: [buildExperience()] });

    await device.engine.pushEdits();

    expect([server.cv.about, device.draft.problems]).toEqual(['Valid', []]);
  });

  test('is sent again if it was corrected during the request', async () => {
    interruptNextResponse(() => device.editFields({ experiences: [] }));

    await device.engine.pushEdits();

    expect(server.cv.about).toBe('Valid');
  });

  test('has no problems once its edits are undone', async () => {
    await expect(device.engine.pushEdits()).rejects.toThrow('422');

    device.editFields({ about: '', experiences: [] });

    expect(device.draft.problems).toEqual([]);
  });
});
