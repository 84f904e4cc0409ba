import { readFileSync } from 'node:fs';
import { messageOf } from '../server/command';
import { BANK_FORMAT, BANK_LIMITS } from '../src/domain/bank/limits';
import type { Bank } from '../src/domain/bank/schema';
import { validateBankText } from '../src/domain/bank/validate';
import { counted, decodeUtf8, outline } from './text';

/** From the project's root, where npm runs every script. */
export const BUNDLED_BANK = 'src/assets/bank.json';

/** Reads a bank file's bytes as the app will, and throws with all that the app would refuse. */
export function parseBank(bytes: Buffer): Bank {
  if (bytes.length > BANK_LIMITS.fileBytes) {
    throw new Error(`${bytes.length} bytes are over a bank's limit of ${BANK_LIMITS.fileBytes}`);
  }
  const verdict = validateBankText(decodeUtf8(bytes));
  switch (verdict.kind) {
    case 'valid':
      return verdict.bank;
    case 'newerFormat':
      throw new Error(`its format is newer than ${BANK_FORMAT}, the one that this code reads`);
    case 'invalid':
      throw new Error(
        outline(
          counted(verdict.problems.length, 'problem'),
          verdict.problems.map(({ place, cause }) => `${place}: ${cause}`),
        ),
      );
  }
}

export interface ValidBankFile {
  bytes: Buffer;
  bank: Bank;
}

/** The bank that a command's optional FILE argument names. */
export function readBankArgument([file = BUNDLED_BANK, ...others]: string[]): ValidBankFile {
  if (others.length > 0) {
    throw new Error(`Expected one bank file, but got ${others.length + 1}.`);
  }
  try {
    const bytes = readFileSync(file);
    return { bytes, bank: parseBank(bytes) };
  } catch (error) {
    throw new Error(`Cannot use ${file}: ${messageOf(error)}`);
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
