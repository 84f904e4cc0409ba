import { readInstalledBank, type InstalledBank } from '../../db/bank';
import type { Database } from '../../db/database';
import { validateBank } from '../../domain/bank/validate';
import { toInstant } from '../../domain/time';
import type { Services } from '../../platform/services';
import { installBank } from './installBank';

/** Installs the bank that ships in the app, unless the database has that version or a later one. */
export async function installBundledBank(
  db: Database,
  { bundledBank, clock }: Services,
  onProgress: (share: number) => void,
): Promise<{ bank: InstalledBank; hasAbandonedAttempt: boolean }> {
  const installed = await readInstalledBank(db);
  if (installed && installed.version >= bundledBank.version) {
    return { bank: installed, hasAbandonedAttempt: false };
  }
  onProgress(0);
  const verdict = validateBank(bundledBank.read());
  if (verdict.kind !== 'valid') {
    throw new Error('The bundled bank is not valid');
  }
  return installBank(db, verdict.bank, { checksum: null, now: toInstant(clock.now()), onProgress });
}
