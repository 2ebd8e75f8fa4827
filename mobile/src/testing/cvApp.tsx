import type { Cv, CvInput } from '@jobfinch/core/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, screen } from '@testing-library/react-native';

import { buildCv, CV_SKILLS } from './cvFactories';
import { api, renderApp } from './renderApp';
import { queryClient } from '../data/queryClient';
import { useCvDraftStore } from '../stores/cvDraft';
import { useCvFormStore } from '../stores/cvForms';

export type CvServer = { cv: Cv; refuseInput?: (input: CvInput) => [number, object] | undefined };

/** Answers `GET` and `PUT /cv` from the returned object. It stores what it is sent and computes nothing. */
export function serveCv(cv = buildCv()): CvServer {
  const server: CvServer = { cv };
  api.onGet('/cv').reply(() => [200, server.cv]);
  api.onPut('/cv').reply(({ data }) => {
    const input = JSON.parse(data);
    const refusal = server.refuseInput?.(input);
    if (refusal) return refusal;
    server.cv = {
      ...server.cv,
      ...input,
      version: input.version + 1,
      skills: input.skillIds.map((id: string) => CV_SKILLS.find((skill) => skill.id === id) ?? { id, name: id }),
      experiences: input.experiences.map((entry: object) => ({ ...entry, industry: null })),
    };
    return [200, server.cv];
  });
  return server;
}

export async function renderCvEditor(options: Parameters<typeof renderApp>[0] = {}): ReturnType<typeof renderApp> {
  const services = await renderApp({ route: { name: 'CvEditor' }, ...options });
  await screen.findByRole('button', { name: 'Add experience' });
  return services;
}

/** Unmounts the app and discards its memory. Only what reached AsyncStorage is loaded again. */
export async function killApp(): Promise<void> {
  const storedItems = await AsyncStorage.multiGet(['cvDrafts', 'cvForms']);
  await cleanupAsync();
  queryClient.clear();
  useCvDraftStore.setState(useCvDraftStore.getInitialState());
  useCvFormStore.setState(useCvFormStore.getInitialState());
  for (const [key, value] of storedItems) if (value) await AsyncStorage.setItem(key, value);
  await Promise.all([useCvDraftStore.persist.rehydrate(), useCvFormStore.persist.rehydrate()]);
}
