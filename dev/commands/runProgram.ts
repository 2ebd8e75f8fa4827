import type { Command } from 'commander';

import { endOperatorSession } from '../stack/operatorSession';

/** Parses the command line and runs its action. A failure prints its message, without a stack trace. */
export async function runProgram(program: Command): Promise<void> {
  try {
    await program.parseAsync();
    endOperatorSession();
  } catch (error) {
    program.error(error instanceof Error ? error.message : String(error));
  }
}
