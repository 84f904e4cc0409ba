import real from '../../src/assets/bank.json';
import type { BankFile } from '../../src/domain/bank/schema';
import { generateLargeBank } from './large';

interface PreviewBank {
  version: number;
  read(): BankFile;
}

const BUILT_IN: Record<string, () => BankFile> = {
  real: () => real,
  acceptance: () => ({
    ...real,
    examQuestionCount: 20,
    examMaxErrors: 2,
    examTimeLimitSec: 20 * 60,
    tickets: [],
  }),
  large: () => generateLargeBank(real, 1),
};

/** The bank to bundle: a built-in one by its name, or any other by its address. */
export async function chooseBank(nameOrUrl: string): Promise<PreviewBank> {
  const builtIn = BUILT_IN[nameOrUrl];
  if (builtIn) {
    return { version: real.version, read: builtIn };
  }
  const file: BankFile = await (await fetch(nameOrUrl, { cache: 'no-store' })).json();
  return { version: file.version, read: () => file };
}
