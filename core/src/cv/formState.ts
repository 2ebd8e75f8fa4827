import type * as z from 'zod';

import type { CvContent } from './content';
import { mergeFields } from './merge';
import { isDeepEqual } from '../utilities';

/** Binds a form's values to their part of the CV. `saved`, the values last written, identifies an entry. */
export type CvFormDefinition<Values extends object> = {
  schema: z.ZodType<Values, Values>;
  createBlankValues: (entryId: string) => Values;
  /** Returns undefined for an entry that is not in `cv`. */
  readValues: (cv: CvContent, saved: Values) => Values | undefined;
  writeValues: (cv: CvContent, values: Values, saved: Values) => CvContent;
  /** The text by which the user recognizes unfinished input. */
  describeValues: (values: Values) => string;
  removeEntry?: (cv: CvContent, saved: Values) => CvContent;
};

/** `typed` is the form's input, which can be invalid. `saved` is what the form last read from or wrote to the CV. */
export type CvFormState<Values> = { typed: Values; saved: Values };

/** Returns the state in which a form opens: `cv`'s current values, under any unfinished input of `state`. */
export function resumeForm<Values extends object>(
  definition: CvFormDefinition<Values>,
  cv: CvContent,
  state: CvFormState<Values>,
): CvFormState<Values> {
  const saved = definition.readValues(cv, state.saved) ?? state.saved;
  return { saved, typed: mergeFields(state.saved, state.typed, saved) };
}

/**
 * Returns `typed` with each invalid field reset to its `initial` value, or undefined if that is invalid too.
 * Clearing a title with the backspace key therefore leaves the initial title in the CV, not its first letter.
 */
export function getSavableValues<Values extends object>(
  { schema }: CvFormDefinition<Values>,
  typed: Values,
  initial: Values,
): Values | undefined {
  const result = schema.safeParse(typed);
  if (result.success) return result.data;
  const values = { ...typed };
  for (const issue of result.error.issues) {
    const name = issue.path[0] as keyof Values;
    values[name] = initial[name];
  }
  return schema.safeParse(values).data;
}

/** Writes only the fields that differ from `saved`, so that an open form does not undo another device's edit. */
export function writeChangedValues<Values extends object>(
  definition: CvFormDefinition<Values>,
  cv: CvContent,
  values: Values,
  saved: Values,
): CvContent {
  if (isDeepEqual(values, saved)) return cv;
  const currentValues = definition.readValues(cv, saved) ?? saved;
  return definition.writeValues(cv, mergeFields(saved, values, currentValues), saved);
}
