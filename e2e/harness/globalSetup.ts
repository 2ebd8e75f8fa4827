import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';

import sirv from 'sirv';

import { findChromium } from './chromium';
import { EXPORT_DIRECTORY, exportPreview } from './previewExport';
import { createStackConfig, OUTPUT_DIRECTORY } from './stack';
import { loadBaseCatalogs } from '../../dev/clients/catalogs';
import { startOpenIdProvider } from '../../dev/openid/provider';
import { startBackend } from '../../dev/stack/backend';
import type { StackConfig } from '../../dev/stack/config';
import { startHttpServer } from '../../dev/stack/httpServer';
import { endOperatorSession } from '../../dev/stack/operatorSession';
import { checkPrerequisites } from '../../dev/stack/prerequisites';
import { ProcessGroup } from '../../dev/stack/processGroup';
import { deleteStoredData } from '../../dev/stack/storage';

const LOG_PATH = path.join(OUTPUT_DIRECTORY, 'server.log');

async function startEmptyBackend(config: StackConfig, processGroup: ProcessGroup): Promise<void> {
  await deleteStoredData(config);
  await startBackend(config, processGroup).catch((cause) => {
    throw new Error(`The server did not start. Its log is ${LOG_PATH}.`, { cause });
  });
  await loadBaseCatalogs(config);
  endOperatorSession();
}

/** Starts one installation for the whole run, and returns the function that stops it. */
export default async function startStack(): Promise<() => Promise<void>> {
  if (!findChromium()) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  const config = await createStackConfig();
  await checkPrerequisites(config);

  // These listen before the export, during which another process could take their ports.
  // With `dev`, sirv finds files that are written after it has started.
  const servePreview = sirv(EXPORT_DIRECTORY, { dev: true, single: true });
  const stopPreviewServer = await startHttpServer(config.ports.preview, servePreview);
  const stopOpenIdProvider = await startOpenIdProvider(config);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const log = createWriteStream(LOG_PATH);
  const processGroup = new ProcessGroup((name, line) => log.write(`[${name}] ${line}\n`));
  await Promise.all([exportPreview(), startEmptyBackend(config, processGroup)]);

  return async () => {
    stopPreviewServer();
    stopOpenIdProvider();
    await processGroup.stopProcesses();
  };
}
