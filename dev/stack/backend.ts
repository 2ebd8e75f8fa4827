import path from 'node:path';

import pRetry from 'p-retry';

import { getLoopbackUrl, LOOPBACK_HOST, type StackConfig } from './config';
import { NODE_BIN_DIRECTORY, ROOT_DIRECTORY } from './paths';
import type { ProcessGroup } from './processGroup';
import { buildServerCommand, runServerProgram } from './serverCommand';
import { createDatabase } from './storage';
import { createHttpClient } from '../clients/http';

const STARTUP_TIMEOUT_MS = 120_000;

/** Waits until `url` answers. Fails at once if a process of `processGroup` exits meanwhile. */
export async function waitForUrl(processGroup: ProcessGroup, url: string): Promise<void> {
  const controller = new AbortController();
  void processGroup.waitForExit().then(({ name, exitCode }) => {
    controller.abort(new Error(`The ${name} process exited with status ${exitCode} before ${url} answered.`));
  });
  await pRetry(() => createHttpClient(url).get(''), {
    retries: Infinity,
    factor: 1,
    minTimeout: 200,
    maxRetryTime: STARTUP_TIMEOUT_MS,
    signal: controller.signal,
  });
}

/** Creates and migrates the database, then starts the mail catcher, the API and a Celery worker. */
export async function startBackend(
  config: StackConfig,
  processGroup: ProcessGroup,
  uvicornArguments: string[] = [],
): Promise<void> {
  const { api, inbox, smtp } = config.ports;
  await createDatabase(config);
  await runServerProgram(config, 'alembic', ['upgrade', 'head']);

  processGroup.startProcess('mail', {
    file: path.join(NODE_BIN_DIRECTORY, 'maildev'),
    args: [`--ip=${LOOPBACK_HOST}`, `--smtp=${smtp}`, `--web=${inbox}`, '--verbose'],
    options: { cwd: ROOT_DIRECTORY },
  });
  processGroup.startProcess(
    'api',
    buildServerCommand(config, 'uvicorn', ['jobfinch.main:app', `--port=${api}`, ...uvicornArguments]),
  );
  processGroup.startProcess(
    'worker',
    buildServerCommand(config, 'celery', [
      '-q',
      '-A',
      'jobfinch.worker',
      'worker',
      '--pool=threads',
      '--concurrency=4',
    ]),
  );

  await waitForUrl(processGroup, `${getLoopbackUrl(inbox)}/healthz`);
  await waitForUrl(processGroup, `${getLoopbackUrl(api)}/health`);
}
