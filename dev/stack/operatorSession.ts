import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Writable } from 'node:stream';

import { execa } from 'execa';

import type { StackConfig } from './config';
import { buildServerCommand } from './serverCommand';

const SESSION_SCRIPT = path.join(import.meta.dirname, 'operator_session.py');

type Session = { input: Writable; outputLines: AsyncIterator<string> };

let session: Session | undefined;

function startSession(config: StackConfig): Session {
  const { file, args, options } = buildServerCommand(config, 'python', [SESSION_SCRIPT]);
  const child = execa(file, args, { ...options, buffer: false, reject: false, stderr: 'inherit' });
  return { input: child.stdin, outputLines: createInterface(child.stdout)[Symbol.asyncIterator]() };
}

/** Runs `jobfinch` with `args` and returns its last output line. Calls share one Python process. */
export async function runOperatorCommand(config: StackConfig, args: string[]): Promise<string> {
  session ??= startSession(config);
  session.input.write(`${JSON.stringify(args)}\n`);
  const { done, value } = await session.outputLines.next();
  if (done) throw new Error(`The process for "jobfinch ${args.join(' ')}" exited without a result.`);
  const { exitCode, stdout, stderr } = JSON.parse(value);
  if (exitCode !== 0) throw new Error(`"jobfinch ${args.join(' ')}" exited with status ${exitCode}: ${stderr}`);
  return stdout.trim().split('\n').at(-1);
}

/** Ends the shared Python process, which otherwise keeps this process from exiting. */
export function endOperatorSession(): void {
  session?.input.end();
  session = undefined;
}
