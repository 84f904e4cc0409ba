import { changedFields } from '../../domain/bank/diff';
import { isWorthInstalling, type InstalledBank } from '../../domain/bank/installed';
import { headerSchema, type Bank, type BankManifest } from '../../domain/bank/schema';
import { validateBankText } from '../../domain/bank/validate';
import type { BankApi, DownloadedFile } from '../../platform/bankApi';
import { OversizeError } from '../../platform/httpBankApi';

export type FetchedUpdate =
  | { kind: 'verified'; bank: Bank; checksum: string }
  | { kind: 'upToDate' | 'needsNewerApp' }
  | { kind: 'unreachable' | 'damaged'; cause: unknown };

interface FetchOptions {
  installed: InstalledBank;
  signal: AbortSignal;
  /** Gets the share downloaded, or null when the size is unknown. */
  onProgress(share: number | null): void;
}

function damaged(reason: string): FetchedUpdate {
  return { kind: 'damaged', cause: new Error(reason) };
}

function verify(manifest: BankManifest, { sha256, text }: DownloadedFile): FetchedUpdate {
  if (sha256 !== manifest.checksum) {
    return damaged('The bank file does not match its checksum');
  }
  const verdict = validateBankText(text);
  if (verdict.kind !== 'valid') {
    return verdict.kind === 'newerFormat'
      ? { kind: 'needsNewerApp' }
      : damaged('The bank file is not valid');
  }
  const disputed = changedFields({ before: verdict.bank, after: headerSchema.parse(manifest) });
  return disputed.length > 0
    ? damaged(`The bank file and its manifest disagree on ${disputed.join(', ')}`)
    : { kind: 'verified', bank: verdict.bank, checksum: sha256 };
}

/** Gets a newer bank, if there is one, and checks it. It writes nothing and never rejects. */
export async function fetchUpdate(
  api: BankApi,
  { installed, signal, onProgress }: FetchOptions,
): Promise<FetchedUpdate> {
  let manifest: BankManifest | undefined;
  try {
    manifest = await api.getLatest(signal);
    const { version, size, downloadUrl } = manifest;
    if (!isWorthInstalling(version, installed)) {
      return { kind: 'upToDate' };
    }
    const showBytes = (bytes: number): void => onProgress(size && Math.min(1, bytes / size));
    showBytes(0);
    return verify(manifest, await api.download(downloadUrl, { signal, onProgress: showBytes }));
  } catch (cause) {
    return { kind: manifest && cause instanceof OversizeError ? 'damaged' : 'unreachable', cause };
  }
}
