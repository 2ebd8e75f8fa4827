// An in-memory server and devices that run the real sync engine over a network that the test controls.

import { AxiosError, type AxiosResponse } from 'axios';

import { buildContent, buildCv, buildSkills } from './fixtures';
import type { Cv, CvInput } from '../../api';
import type { CvContent } from '../content';
import { createDraft, type CvDraft } from '../draft';
import { createCvSyncEngine, type CvSyncEngine } from '../syncEngine';

function buildHttpError(status: number, data: unknown): AxiosError {
  return new AxiosError(`Status ${status}`, undefined, undefined, undefined, { status, data } as AxiosResponse);
}

export class SimulatedServer {
  cv: Cv;
  /** Returns the field errors of a 422 response, or undefined to accept `input`. */
  validateInput: (input: CvInput) => Record<string, string> | undefined = () => undefined;

  constructor(fields: Partial<CvContent> = {}) {
    this.cv = buildCv(buildContent(fields), 1);
  }

  saveCv(input: CvInput): Cv {
    const fieldErrors = this.validateInput(input);
    if (fieldErrors) throw buildHttpError(422, { code: 'invalid_input', fieldErrors });
    if (input.version !== this.cv.version) throw buildHttpError(409, { code: 'cv_version_conflict', cv: this.cv });
    const { version, skillIds = [], experiences = [], about = '', ...fields } = input;
    const content = {
      ...fields,
      about: about.trim(),
      skills: buildSkills(...skillIds),
      experiences: experiences.map((entry) => ({ ...entry, industry: null })),
    };
    this.cv = buildCv(content as CvContent, version + 1);
    return this.cv;
  }
}

/** Carries one request. `handleRequest` runs it on the server. */
export type Transport = (handleRequest: () => Cv) => Promise<Cv>;

export const deliverRequest: Transport = async (handleRequest) => handleRequest();

export class SimulatedDevice {
  transport = deliverRequest;
  engine: CvSyncEngine;
  private storage: { json: string };

  constructor(private readonly server: SimulatedServer) {
    this.storage = { json: JSON.stringify(createDraft(server.cv)) };
    this.engine = this.createEngine();
  }

  get draft(): CvDraft {
    return JSON.parse(this.storage.json);
  }

  editFields(fields: Partial<CvContent>): void {
    this.engine.editContent((content) => ({ ...content, ...fields }));
  }

  /** The previous engine keeps the previous storage object, so nothing that it still does has an effect. */
  restartApp(): void {
    this.storage = { ...this.storage };
    this.engine = this.createEngine();
  }

  private createEngine(): CvSyncEngine {
    const { storage, server } = this;
    const sendRequest: Transport = (handleRequest) =>
      storage === this.storage ? this.transport(handleRequest) : new Promise(() => undefined);
    return createCvSyncEngine({
      readDraft: () => JSON.parse(storage.json),
      writeDraft: async (draft) => void (storage.json = JSON.stringify(draft)),
      fetchCv: () => sendRequest(() => server.cv),
      saveCv: (input) => sendRequest(() => server.saveCv(input)),
    });
  }
}
