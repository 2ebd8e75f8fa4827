import * as z from 'zod';

import { formatNumber } from '../format';

/** Returns the maximum length of a generated string or array field, such as `zCodeRequest.shape.email`. */
export function getMaxLength(schema: z.ZodType): number {
  const jsonSchema = z.toJSONSchema(schema);
  const { maxLength, maxItems } = jsonSchema.anyOf?.[0] ?? jsonSchema;
  const limit = maxLength ?? maxItems;
  if (limit === undefined) throw new Error('schema declares neither maxLength nor maxItems');
  return limit;
}

/** Words a zod issue for the user: `zodResolver(schema, { error: describeIssue })`. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'Fill this in.';
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return `Use at least ${formatNumber(Number(issue.minimum))} characters.`;
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return `Use at most ${formatNumber(Number(issue.maximum))} characters.`;
  }
  if (issue.code === 'too_big' && issue.origin === 'array') return `Choose at most ${issue.maximum}.`;
  return 'Check this value.';
}
