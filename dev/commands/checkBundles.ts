import { readFileSync } from 'node:fs';
import path from 'node:path';

import { program } from 'commander';
import { execa } from 'execa';
import { globSync } from 'tinyglobby';

import { runProgram } from './runProgram';
import { MOBILE_DIRECTORY, NODE_BIN_DIRECTORY } from '../stack/paths';

const PLATFORMS = ['ios', 'android'];
// Source maps give paths from the workspace root.
const APP_SOURCE = '/mobile/App.tsx';
const TOOLING_SOURCE_PATTERN = /^\/(dev|e2e|mobile\/src\/testing)\//;

function listBundledSources(mapPattern: string): string[] {
  const mapPaths = globSync(mapPattern, { cwd: path.join(MOBILE_DIRECTORY, 'dist'), absolute: true });
  return mapPaths.flatMap((mapPath) => JSON.parse(readFileSync(mapPath, 'utf8')).sources);
}

async function checkBundles(exportArguments: string[]): Promise<void> {
  const platformArguments = PLATFORMS.map((platform) => `--platform=${platform}`);
  await execa(
    path.join(NODE_BIN_DIRECTORY, 'expo'),
    ['export', '--source-maps', ...platformArguments, ...exportArguments],
    {
      cwd: MOBILE_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
      stdio: 'inherit',
    },
  );

  for (const platform of PLATFORMS) {
    if (!listBundledSources(`**/${platform}/*.map`).includes(APP_SOURCE)) {
      throw new Error(`The ${platform} source map does not list ${APP_SOURCE}, so its paths cannot be checked.`);
    }
  }
  const toolingSources = listBundledSources('**/*.map').filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) throw new Error(`A release bundle contains ${toolingSources.join(', ')}.`);
  console.log('Neither release bundle contains development or test code.');
}

program
  .name('npm run check:bundles --')
  .description('Export the iOS and Android bundles, and fail if either contains development or test code.')
  .argument('[arguments...]', 'passed to `expo export`')
  .allowUnknownOption()
  .action(checkBundles);

await runProgram(program);
