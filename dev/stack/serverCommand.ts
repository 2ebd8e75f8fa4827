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

/** Runs a program of `server/.venv` to its end, and returns its standard output. */
export async function runServerProgram(
  config: StackConfig,
  program: string,
  args: string[],
  input = '',
): Promise<string> {
  const { file, options } = buildServerCommand(config, program, args);
  return (await execa(file, args, { ...options, input })).stdout;
}

/** Runs `jobfinch` once per argument list, and returns the last output line of each run. */
export async function runOperatorCommands(config: StackConfig, argumentLists: string[][]): Promise<string[]> {
  return JSON.parse(await runServerProgram(config, 'python', [CLI_BATCH_SCRIPT], JSON.stringify(argumentLists)));
}
