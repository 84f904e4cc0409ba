import type { BankManifest } from '../domain/bank/schema';

export interface TransferOptions {
  signal: AbortSignal;
  /** Gets the number of bytes received so far. */
  onProgress(bytes: number): void;
}

export interface DownloadedFile {
  /** Of exactly the bytes received, in lower-case hex. */
  sha256: string;
  text: string;
}

export interface BankApi {
  getLatest(signal: AbortSignal): Promise<BankManifest>;
  download(url: string, options: TransferOptions): Promise<DownloadedFile>;
}

/** Fetches an address and decides nothing: any status resolves. It stops when `signal` aborts. */
export type Download = (
  url: string,
  options: TransferOptions,
) => Promise<DownloadedFile & { status: number }>;
