import path from 'node:path';

import { program } from 'commander';

import { runProgram } from './runProgram';
import { loadBaseCatalogs } from '../clients/catalogs';
import { deleteEmployerStore, readEmployers, storeEmployers } from '../clients/employerStore';
import { createApiClient } from '../clients/http';
import { startOpenIdProvider } from '../openid/provider';
import { ACTIVE_SEEKER_EMAIL, loadSampleData, NEW_SEEKER_EMAIL } from '../sample/loadSampleData';
import { getLanHost, getMetroPort, startMetro, startPreview } from '../stack/appServers';
import { startBackend } from '../stack/backend';
import { getDevConfig, getLoopbackUrl, getOpenIdUrl, LOOPBACK_HOST, type StackConfig } from '../stack/config';
import { endOperatorSession } from '../stack/operatorSession';
import { STATE_DIRECTORY } from '../stack/paths';
import { checkPortsAreFree, checkPrerequisites } from '../stack/prerequisites';
import { ProcessGroup } from '../stack/processGroup';
import { buildServerCommand } from '../stack/serverCommand';
import { deleteStoredData } from '../stack/storage';

const UVICORN_ARGUMENTS = ['--host=0.0.0.0', '--reload', '--reload-dir=jobfinch', '--log-level=warning'];
const BEAT_ARGUMENTS = ['-q', '-A', 'jobfinch.worker', 'beat', `--schedule=${path.join(STATE_DIRECTORY, 'beat')}`];
const RECEIVED_MAIL_PATTERN = /^Saving email: (?<subject>.*), id: /;

const processGroup = new ProcessGroup(printOutputLine);
let isReady = false;

/** Of the mail catcher's log, prints only the subjects received after start-up. Those contain the sign-in codes. */
function printOutputLine(processName: string, line: string): void {
  const text = processName === 'mail' ? isReady && RECEIVED_MAIL_PATTERN.exec(line)?.groups?.subject : line;
  if (text) console.log(`[${processName}] ${text}`);
}

async function loadSampleDataOnce(config: StackConfig): Promise<void> {
  const { data } = await createApiClient(config).get('/companies');
  if (data.items.length === 0) {
    console.log('Loading the sample data…');
    deleteEmployerStore(config);
    await loadBaseCatalogs(config);
    storeEmployers(config, (await loadSampleData(config)).market.employers);
    endOperatorSession();
  } else if (readEmployers(config).length === 0) {
    console.warn(
      'The database holds data that this checkout did not finish loading. `npm run dev -- --reset` replaces it.',
    );
  }
}

function printAddresses(config: StackConfig): void {
  const { api, inbox, preview } = config.ports;
  console.log(`
Jobfinch is running. Ctrl-C stops everything.

  Browser preview   ${getLoopbackUrl(preview)}
  Phone             Metro at http://${getLanHost()}:${getMetroPort()}, API at http://${getLanHost()}:${api}
  API               ${getLoopbackUrl(api)}
  Mail inbox        ${getLoopbackUrl(inbox)}
  Google stand-in   ${getOpenIdUrl(config)}

Test logins. The code appears in this terminal and in the mail inbox.

  ${ACTIVE_SEEKER_EMAIL.padEnd(18)}in the middle of a job search
  ${NEW_SEEKER_EMAIL.padEnd(18)}a new user

Act as an employer with \`npm run hr -- --help\`.
`);
}

async function runStack({ reset, lan }: { reset?: boolean; lan?: boolean }): Promise<void> {
  const config = getDevConfig(lan ? getLanHost() : LOOPBACK_HOST);
  await checkPrerequisites(config);
  await checkPortsAreFree([...Object.values(config.ports), getMetroPort()]);
  if (reset) await deleteStoredData(config);

  const stopOpenIdProvider = await startOpenIdProvider(config);
  try {
    console.log('Starting the server…');
    await startBackend(config, processGroup, UVICORN_ARGUMENTS);
    await loadSampleDataOnce(config);
    processGroup.startProcess('beat', buildServerCommand(config, 'celery', BEAT_ARGUMENTS));
    await startPreview(config, processGroup);
    printAddresses(config);
    isReady = true;
    startMetro(config, processGroup);
    // On a terminal, Metro reads Ctrl-C as a key press and exits with status 0.
    const { name, exitCode } = await processGroup.waitForExit();
    if (exitCode) throw new Error(`The ${name} process exited with status ${exitCode}.`);
  } finally {
    stopOpenIdProvider();
    await processGroup.stopProcesses();
  }
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => void processGroup.stopProcesses().then(() => process.exit()));
}

program
  .name('npm run dev --')
  .description('Start the server, its local services, Metro and the browser preview.')
  .option('--reset', 'drop the database, empty the Redis index and load the sample data again')
  .option('--lan', 'serve Google sign-in and shared links to a phone; anyone on the network can then sign in')
  .action(runStack);

await runProgram(program);
