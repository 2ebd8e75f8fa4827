import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

import { cleanText } from './cleanText';

const textField = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => cleanText(String(value ?? '')));
const requiredTextField = textField.refine(Boolean, 'is empty');

const postingSchema = z.object({
  source_id: textField,
  title: requiredTextField,
  description: requiredTextField,
  requirements: textField,
  company: textField,
  location: textField,
  industry: textField,
  category: textField,
  employment_type: textField,
  salary_text: textField,
  deadline: textField,
});

export type Posting = z.output<typeof postingSchema> & { lineNumber: number; externalId: string };
export type Refusal = { lineNumber: number; reason: string };

function parsePosting(line: string, lineNumber: number): Posting {
  const { data, error } = postingSchema.safeParse(JSON.parse(line));
  if (error) throw new Error(error.issues.map((issue) => [...issue.path, issue.message].join(' ')).join('; '));
  // A repeated load yields the same ids, and so updates its jobs.
  const identity = data.source_id ? `${data.source_id} ${data.title}` : line;
  return { ...data, lineNumber, externalId: createHash('sha256').update(identity).digest('hex') };
}

export function parsePostings(jsonLines: string): { postings: Posting[]; refusals: Refusal[] } {
  const postings: Posting[] = [];
  const refusals: Refusal[] = [];
  // Only \n separates records: a JSON string may contain U+2028 unescaped.
  for (const [index, line] of jsonLines.split('\n').entries()) {
    if (!line.trim()) continue;
    try {
      postings.push(parsePosting(line.trim(), index + 1));
    } catch (error) {
      refusals.push({ lineNumber: index + 1, reason: (error as Error).message });
    }
  }
  return { postings, refusals };
}

export async function readPostings(filePath: string): Promise<ReturnType<typeof parsePostings>> {
  const content = await readFile(filePath);
  return parsePostings((filePath.endsWith('.gz') ? gunzipSync(content) : content).toString());
}
