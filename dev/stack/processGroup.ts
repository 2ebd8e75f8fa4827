import { createInterface } from 'node:readline';

import { execa, type ResultPromise } from 'execa';

export type Command = {
  file: string;
  args: string[];
  options: { cwd: string; env?: Record<string, string> };
};

/** Long-running child processes that are stopped together. */
export class ProcessGroup {
  private readonly processes = new Map<string, ResultPromise>();

  constructor(private readonly onOutputLine: (processName: string, line: string) => void) {}

  startProcess(name: string, { file, args, options }: Command): void {
    const child = execa(file, args, { ...options, all: true, buffer: false, reject: false, stdin: 'ignore' });
    createInterface(child.all).on('line', (line) => this.onOutputLine(name, line));
    this.processes.set(name, child);
  }

  /** Starts a process that shares this process's terminal, for input and output. */
  startInteractiveProcess(name: string, { file, args, options }: Command): void {
    this.processes.set(name, execa(file, args, { ...options, reject: false, stdio: 'inherit' }));
  }

  /** Resolves when the first of the started processes exits. `exitCode` is undefined after a signal. */
  waitForExit(): Promise<{ name: string; exitCode: number | undefined }> {
    return Promise.race([...this.processes].map(async ([name, child]) => ({ name, exitCode: (await child).exitCode })));
  }

  async stopProcesses(): Promise<void> {
    this.processes.forEach((child) => child.kill());
    await Promise.all(this.processes.values());
  }
}
