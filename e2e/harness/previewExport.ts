import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';
import { globSync } from 'tinyglobby';

import { OUTPUT_DIRECTORY } from './stack';
import { NODE_BIN_DIRECTORY, PREVIEW_DIRECTORY, ROOT_DIRECTORY } from '../../dev/stack/paths';

export const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

const SOURCE_PATTERNS = ['package-lock.json', 'core/src/**', 'mobile/*', 'mobile/{assets,src}/**', 'dev/preview/**'];
const IGNORED_PATTERNS = ['**/{node_modules,dist,testing}/**', '**/*.test.*', '**/*.tsbuildinfo'];

function hashSources(): string {
  const hash = createHash('sha256');
  for (const sourcePath of globSync(SOURCE_PATTERNS, { cwd: ROOT_DIRECTORY, ignore: IGNORED_PATTERNS }).sort()) {
    hash.update(sourcePath).update(readFileSync(path.join(ROOT_DIRECTORY, sourcePath)));
  }
  return hash.digest('hex');
}

/** Builds the browser preview into `EXPORT_DIRECTORY`, unless that holds a build of the same sources. */
export async function exportPreview(): Promise<void> {
  const markerPath = path.join(EXPORT_DIRECTORY, `sources-${hashSources()}`);
  if (existsSync(markerPath)) return;
  // The command empties the output directory, which removes the previous marker.
  await execa(
    path.join(NODE_BIN_DIRECTORY, 'expo'),
    ['export', '--platform=web', '--no-minify', `--output-dir=${EXPORT_DIRECTORY}`],
    {
      cwd: PREVIEW_DIRECTORY,
    },
  );
  writeFileSync(markerPath, '');
}
