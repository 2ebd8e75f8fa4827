import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue, type Cv } from '@jobfinch/core/api';
import {
  getLocationKey,
  getSavableValues,
  resumeForm,
  writeChangedValues,
  type CvFormDefinition,
  type CvFormState,
  type CvLocation,
} from '@jobfinch/core/cv';
import { isDeepEqual } from '@jobfinch/core/utilities';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { playSuccessHaptic } from '../../../components/haptics';
import { editCv } from '../../../data/cv';
import { useCvDraft } from '../../../stores/cvDraft';
import { deleteUnfinishedForm, readUnfinishedForm, writeUnfinishedForm } from '../../../stores/cvForms';
import { showUndoToast } from '../undo';
import { useFinishEditing } from '../useFinishEditing';

export type SectionFormProps = { cv: Cv; location: CvLocation; returnToJobId?: number };

export type CvFormActions = {
  finishForm: () => void;
  /** Defined for an entry that was on the CV when the form opened. */
  deleteEntry?: () => void;
};

/** An autosaving form. Each change goes to the CV draft as far as it is valid, and otherwise to the unfinished forms. */
export function useCvForm<Values extends FieldValues>(
  definition: CvFormDefinition<Values>,
  { cv, location, returnToJobId }: SectionFormProps,
): Pick<UseFormReturn<Values>, 'control' | 'setFocus'> & { actions: CvFormActions; isBlank: boolean } {
  const finishEditing = useFinishEditing(returnToJobId);
  const blank = definition.createBlankValues(location.entryId ?? '');
  const [initial] = useState(() => {
    const unfinishedState = readUnfinishedForm(location)?.state as CvFormState<Values> | undefined;
    const state = resumeForm(definition, cv, unfinishedState ?? { typed: blank, saved: blank });
    return { ...state, isBlank: isDeepEqual(state.typed, blank), isOnCv: !!definition.readValues(cv, state.saved) };
  });
  const savedValues = useRef(initial.saved);
  const { control, clearErrors, handleSubmit, setError, setFocus, subscribe } = useForm<Values>({
    defaultValues: initial.typed as DefaultValues<Values>,
    resolver: zodResolver(definition.schema, { error: describeIssue }),
    mode: 'onTouched',
  });

  const saveInput = useEffectEvent((typed: Values) => {
    const values = getSavableValues(definition, typed, initial.saved);
    if (values) {
      editCv((content) => writeChangedValues(definition, content, values, savedValues.current));
      savedValues.current = values;
    }
    const state = { typed, saved: savedValues.current };
    if (definition.schema.safeParse(typed).success || isDeepEqual(typed, state.saved)) {
      deleteUnfinishedForm(location);
    } else {
      const isNewEntry = !definition.readValues(cv, state.saved) && !values;
      writeUnfinishedForm({ location, description: definition.describeValues(typed), isNewEntry, state });
    }
  });

  useEffect(() => {
    // react-hook-form mutates `values`, so the stores get a copy.
    return subscribe({ formState: { values: true }, callback: ({ values }) => saveInput({ ...values }) });
  }, [subscribe]);

  const problems = useCvDraft((draft) => draft?.problems);
  useEffect(() => {
    const errors = (problems ?? [])
      .filter((problem) => getLocationKey(problem.location) === getLocationKey(location))
      .map((problem) => ({ name: (problem.location.field ?? 'root') as FieldPath<Values>, message: problem.message }));
    for (const { name, message } of errors) setError(name, { message });
    return () => errors.forEach(({ name }) => clearErrors(name));
  }, [problems, location, setError, clearErrors]);

  const finishForm = handleSubmit(
    () => {
      playSuccessHaptic();
      finishEditing();
    },
    // A picker cannot take the focus, so its error would otherwise stay behind the keyboard.
    () => Keyboard.dismiss(),
  );

  function deleteEntry(): void {
    const saved = savedValues.current;
    const entry = definition.readValues(cv, saved) ?? saved;
    const unfinishedForm = readUnfinishedForm(location);
    editCv((content) => definition.removeEntry?.(content, entry) ?? content);
    deleteUnfinishedForm(location);
    showUndoToast(`${definition.describeValues(entry)} deleted`, () => {
      editCv((content) => definition.writeValues(content, entry, entry));
      if (unfinishedForm) writeUnfinishedForm(unfinishedForm);
    });
    finishEditing();
  }

  const canDelete = initial.isOnCv && definition.removeEntry !== undefined;
  const actions = { finishForm, deleteEntry: canDelete ? deleteEntry : undefined };
  return { control, setFocus, actions, isBlank: initial.isBlank && !canDelete };
}
