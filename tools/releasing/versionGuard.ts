import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { BANK_LIMITS } from '../../src/domain/bank/limits';
import type { Bank } from '../../src/domain/bank/schema';
import { validateBankText } from '../../src/domain/bank/validate';

/** Nothing when git holds no bank under that name. */
function committedBank(file: string): Bank | undefined {
  const { stdout } = spawnSync('git', ['show', `HEAD:./${path.basename(file)}`], {
    cwd: path.dirname(file),
    encoding: 'utf8',
    maxBuffer: BANK_LIMITS.fileBytes,
  });
  const verdict = validateBankText(stdout ?? '');
  return verdict.kind === 'valid' ? verdict.bank : undefined;
}

/**
 * Throws if installed apps would ignore the new bank. The measure is the last commit and not the
 * file on disk, so a new version can be rebuilt any number of times while it is being edited.
 */
export function requireHigherVersion(bank: Bank, file: string): void {
  const committed = committedBank(file);
  if (committed && bank.version <= committed.version && !isDeepStrictEqual(bank, committed)) {
    throw new Error(
      `The content differs from the committed version ${committed.version}, and installed apps ` +
        `take only a higher one. Set "version: ${committed.version + 1}" in bank.yaml.\n` +
        `If no user has version ${committed.version} yet: npm run bank:build -- --unreleased`,
    );
  }
}
