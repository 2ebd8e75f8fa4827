import path from 'node:path';

import { execa } from 'execa';

import { getServerEnvironment, type StackConfig } from './config';
import { SERVER_DIRECTORY, VENV_BIN_DIRECTORY } from './paths';
import type { Command } from './processGroup';

const CLI_BATCH_SCRIPT = path.join(import.meta.dirname, 'run_cli_batch.py');

/** Describes a program of `server/.venv` with the settings of `config`. */
export function buildServerCommand(config: StackConfig, program: string, args: string[]): Command {
  return {
    file: path.join(VENV_BIN_DIRECTORY, program),
    args,
    options: { cwd: SERVER_DIRECTORY, env: getServerEnvironment(config) },
  };
}

export async function migrateDatabase(config: StackConfig): Promise<void> {
  const { file, args, options } = buildServerCommand(config, 'alembic', ['upgrade', 'head']);
  await execa(file, args, options);
}

/** Runs `jobfinch` once per argument list, and returns the last output line of each run. */
export async function runOperatorCommands(config: StackConfig, argumentLists: string[][]): Promise<string[]> {
  const { file, args, options } = buildServerCommand(config, 'python', [CLI_BATCH_SCRIPT]);
  const { stdout } = await execa(file, args, { ...options, input: JSON.stringify(argumentLists) });
  return JSON.parse(stdout);
}
