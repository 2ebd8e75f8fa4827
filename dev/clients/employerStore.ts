import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Employer, type EmployerAccount } from './employer';
import type { StackConfig } from '../stack/config';
import { STATE_DIRECTORY } from '../stack/paths';
import { getDatabaseName } from '../stack/storage';

// The server stores only the hash of an API key, so the keys of the companies that dev/ creates are kept here.
function getStorePath({ databaseUrl }: StackConfig): string {
  return path.join(STATE_DIRECTORY, `${getDatabaseName(databaseUrl)}-employers.json`);
}

export function readEmployers(config: StackConfig): Employer[] {
  if (!existsSync(getStorePath(config))) return [];
  const accounts: EmployerAccount[] = JSON.parse(readFileSync(getStorePath(config), 'utf8'));
  return accounts.map((account) => new Employer(config, account));
}

export function storeEmployers(config: StackConfig, newEmployers: Employer[]): void {
  const accounts = [...readEmployers(config), ...newEmployers].map((employer) => employer.account);
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  writeFileSync(getStorePath(config), JSON.stringify(accounts, null, 2), { mode: 0o600 });
}

export function deleteEmployerStore(config: StackConfig): void {
  rmSync(getStorePath(config), { force: true });
}
