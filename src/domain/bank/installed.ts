import type { Bank, BankHeader } from './schema';

/** Raised whenever the app starts to keep more of a bank file than it did. */
export const BANK_READER = 2;

export interface InstalledBank
  extends BankHeader, Pick<Bank, 'about' | 'lawAsOf' | 'examNote' | 'categories'> {
  /** The BANK_READER of the app that installed it. */
  reader: number;
}

/** An equal version is taken again when an older app dropped the fields that it did not know. */
export function isWorthInstalling(
  version: number,
  installed: Pick<InstalledBank, 'version' | 'reader'>,
): boolean {
  return installed.reader < BANK_READER
    ? version >= installed.version
    : version > installed.version;
}
