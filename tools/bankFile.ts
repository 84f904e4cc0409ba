import { readFileSync } from 'node:fs';
import { messageOf } from '../server/command';
import { BANK_FORMAT, BANK_LIMITS } from '../src/domain/bank/limits';
import { validateBankText, type BankRules } from '../src/domain/bank/validate';
import type { ReleaseBank } from './releasing/releaseRules';
import { counted, decodeUtf8, listProblems } from './text';

// Both from the project's root, where npm runs every script.
export const BUNDLED_BANK = 'src/assets/bank.json';
export const BUNDLED_SOURCES = 'content';

/** Reads a bank file's bytes, and throws with all that the rules, by default the app's, refuse. */
export function parseBank(bytes: Buffer, rules?: BankRules): ReleaseBank {
  if (bytes.length > BANK_LIMITS.fileBytes) {
    throw new Error(`${bytes.length} bytes are over a bank's limit of ${BANK_LIMITS.fileBytes}`);
  }
  const verdict = validateBankText(decodeUtf8(bytes), rules);
  switch (verdict.kind) {
    case 'valid':
      return verdict.bank;
    case 'newerFormat':
      throw new Error(`its format is newer than ${BANK_FORMAT}, the one that this code reads`);
    case 'invalid':
      throw new Error(
        listProblems(
          'it has',
          verdict.problems.map(({ place, cause }) => `${place}: ${cause}`),
        ),
      );
  }
}

export interface ValidBankFile {
  name: string;
  bytes: Buffer;
  bank: ReleaseBank;
}

/** The bank that a command's optional FILE argument names. */
export function readBankArgument(
  [name = BUNDLED_BANK, ...others]: string[],
  rules?: BankRules,
): ValidBankFile {
  if (others.length > 0) {
    throw new Error(`Expected one bank file, but got ${others.length + 1}.`);
  }
  try {
    const bytes = readFileSync(name);
    return { name, bytes, bank: parseBank(bytes, rules) };
  } catch (error) {
    throw new Error(`Cannot use ${name}: ${messageOf(error)}`);
  }
}

export function summarise({ bank, bytes }: ValidBankFile): string {
  return [
    `version ${bank.version}`,
    counted(bank.questions.length, 'question'),
    counted(bank.provisions.length, 'provision'),
    counted(bytes.length, 'byte'),
  ].join(', ');
}
