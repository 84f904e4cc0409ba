import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { BANK_LIMITS } from '../../src/domain/bank/limits';
import type { ValidBankFile } from '../bankFile';
import { asInstalled, readPastBank, type ReleaseBank } from './releaseRules';
import { requireSafeUpdate } from './safeUpdate';

/** The banks that git holds under that name, newest first. Outside a checkout there are none. */
function* committedBanks(file: string, belowVersion = Infinity): Generator<ReleaseBank> {
  const name = `./${path.basename(file)}`;
  const git = (...args: string[]): string =>
    spawnSync('git', args, {
      cwd: path.dirname(file),
      encoding: 'utf8',
      maxBuffer: BANK_LIMITS.fileBytes,
    }).stdout ?? '';
  let ceiling = belowVersion;
  for (const commit of git('rev-list', 'HEAD', '--', name).split('\n').filter(Boolean)) {
    const bank = readPastBank(git('show', `${commit}:${name}`));
    // Of the commits of one version, the last is the one that was released.
    if (bank && bank.version < ceiling) {
      ceiling = bank.version;
      yield bank;
    }
  }
}

interface Permissions {
  /** No user has the committed version, so the one before it is the measure. */
  unreleased?: boolean;
  retire?: string;
}

/**
 * Throws if installed apps would ignore the new bank, or be harmed by it. The measure is the last
 * commit and not the file on disk, so a new version can be rebuilt while it is being edited.
 */
export async function requireFitToFollowCommit(
  { name, bank }: ValidBankFile,
  { unreleased, retire }: Permissions,
): Promise<void> {
  const [committed] = committedBanks(name);
  const [latest] = committed && unreleased ? committedBanks(name, committed.version) : [committed];
  if (!latest || isDeepStrictEqual(asInstalled(bank), asInstalled(latest))) {
    return;
  }
  if (bank.version <= latest.version) {
    throw new Error(
      `The content differs from the committed version ${latest.version}, and installed apps ` +
        `take only a higher one. Set "version: ${latest.version + 1}" in bank.yaml.\n` +
        `If no user has version ${latest.version} yet: npm run bank:build -- --unreleased`,
    );
  }
  const earlier = committedBanks(name, latest.version);
  await requireSafeUpdate(bank, { latest, earlier }, { retire, hasSources: true });
}
