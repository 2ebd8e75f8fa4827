import { getLocationKey, type CvFormState, type CvLocation } from '@jobfinch/core/cv';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import { getUserId, useUserId } from './session';

/** Form input that is not valid yet, so the CV draft cannot hold it. */
export type UnfinishedForm = {
  location: CvLocation;
  description: string;
  isNewEntry: boolean;
  state: CvFormState<unknown>;
};

type StoredForm = UnfinishedForm & { userId: string | null };

export const useCvFormStore = create<{ forms: StoredForm[] }>()(
  persist(() => ({ forms: [] as StoredForm[] }), {
    name: 'cvForms',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function isFormAt(form: StoredForm, location: CvLocation): boolean {
  return form.userId === getUserId() && getLocationKey(form.location) === getLocationKey(location);
}

export function readUnfinishedForm(location: CvLocation): UnfinishedForm | undefined {
  return useCvFormStore.getState().forms.find((form) => isFormAt(form, location));
}

export function findUnfinishedNewEntry(section: CvLocation['section']): UnfinishedForm | undefined {
  const { forms } = useCvFormStore.getState();
  return forms.find((form) => form.userId === getUserId() && form.isNewEntry && form.location.section === section);
}

export function writeUnfinishedForm(unfinishedForm: UnfinishedForm): void {
  const otherForms = useCvFormStore.getState().forms.filter((form) => !isFormAt(form, unfinishedForm.location));
  useCvFormStore.setState({ forms: [...otherForms, { ...unfinishedForm, userId: getUserId() }] });
}

export function deleteUnfinishedForm(location: CvLocation): void {
  if (!readUnfinishedForm(location)) return;
  useCvFormStore.setState(({ forms }) => ({ forms: forms.filter((form) => !isFormAt(form, location)) }));
}

export function discardUnfinishedForms(userId: string): void {
  useCvFormStore.setState(({ forms }) => ({ forms: forms.filter((form) => form.userId !== userId) }));
}

export function useUnfinishedForms(): UnfinishedForm[] {
  const userId = useUserId();
  return useCvFormStore(useShallow(({ forms }) => forms.filter((form) => form.userId === userId)));
}
