import { program } from 'commander';

import { runProgram } from './runProgram';
import { type FallbackNames, postPostings } from '../postings/postPostings';
import { readPostings } from '../postings/readPostings';
import { getDevConfig } from '../stack/config';
import { checkApiIsRunning } from '../stack/prerequisites';

async function loadFiles(filePaths: string[], fallbackNames: FallbackNames): Promise<void> {
  const config = getDevConfig();
  await checkApiIsRunning(config);
  for (const filePath of filePaths) {
    const startTime = performance.now();
    const { postings, refusals: invalidLines } = await readPostings(filePath);
    console.log(`${filePath}: posting ${postings.length} jobs…`);
    const apiRefusals = await postPostings(config, postings, fallbackNames);
    const refusals = [...invalidLines, ...apiRefusals];
    for (const { lineNumber, reason } of refusals) console.error(`${filePath}:${lineNumber}: ${reason}`);
    const seconds = Math.round((performance.now() - startTime) / 1000);
    console.log(
      `${filePath}: ${postings.length - apiRefusals.length} posted, ${refusals.length} refused, ${seconds} s`,
    );
    if (refusals.length > 0) process.exitCode = 1;
  }
}

program
  .name('npm run load-postings --')
  .description('Post each line of JSON Lines files through the employer API of `npm run dev`.')
  .argument('<files...>', '.jsonl or .jsonl.gz')
  .option('--company <name>', 'for postings without a company', 'Undisclosed employer')
  .option('--industry <name>', 'for postings with no industry, or a rare one', 'Other industries')
  .option('--region <name>', 'for postings with no town, or a rare one', 'Other regions')
  .action(loadFiles);

await runProgram(program);
