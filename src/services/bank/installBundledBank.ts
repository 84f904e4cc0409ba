import { readInstalledBank } from '../../db/bank';
import type { Database } from '../../db/database';
import { isWorthInstalling, type InstalledBank } from '../../domain/bank/installed';
import { validateBank } from '../../domain/bank/validate';
import { toInstant } from '../../domain/time';
import type { Services } from '../../platform/services';
import { installBank } from './installBank';

/** Installs the bank that ships in the app, unless the database has all of it or a later one. */
export async function installBundledBank(
  db: Database,
  { bundledBank, clock }: Services,
  onProgress: (share: number) => void,
): Promise<{ bank: InstalledBank; hasAbandonedAttempt: boolean }> {
  const installed = await readInstalledBank(db);
  if (installed && !isWorthInstalling(bundledBank.version, installed)) {
    return { bank: installed, hasAbandonedAttempt: false };
  }
  onProgress(0);
  const verdict = validateBank(bundledBank.read());
  if (verdict.kind !== 'valid') {
    throw new Error('The bundled bank is not valid');
  }
  return installBank(db, verdict.bank, { checksum: null, now: toInstant(clock.now()), onProgress });
}
