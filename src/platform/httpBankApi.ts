import { BANK_LIMITS } from '../domain/bank/limits';
import { isSecureLink, isWebLink } from '../domain/bank/link';
import { manifestSchema } from '../domain/bank/schema';
import type { BankApi, Download, DownloadedFile, TransferOptions } from './bankApi';

const TIMEOUT_MS = 15_000;
const MANIFEST_BYTES = 64 * 1024;

export class OversizeError extends Error {}

interface TransferLimits extends Partial<TransferOptions> {
  signal: AbortSignal;
  maxBytes: number;
  /** Whether arriving bytes restart the time-out, so that only a stall trips it. */
  isPatient: boolean;
}

async function transfer(
  download: Download,
  url: string,
  { signal, onProgress, maxBytes, isPatient }: TransferLimits,
): Promise<DownloadedFile> {
  const stop = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let received = 0;
  try {
    // Settled from here, because a stopped download may never settle by itself.
    const { status, ...file } = await new Promise<Awaited<ReturnType<Download>>>(
      (resolve, reject) => {
        const restartTimer = (): void => {
          clearTimeout(timer);
          timer = setTimeout(() => reject(new Error('The bank server timed out')), TIMEOUT_MS);
        };
        const track = (bytes: number): void => {
          if (bytes > maxBytes) {
            reject(new OversizeError(`The answer is over ${maxBytes} bytes`));
            stop.abort();
          } else if (bytes > received && !stop.signal.aborted) {
            received = bytes;
            onProgress?.(bytes);
            if (isPatient) {
              restartTimer();
            }
          }
        };
        restartTimer();
        signal.addEventListener('abort', () => reject(new Error('The transfer was cancelled')));
        download(url, { signal: stop.signal, onProgress: track }).then(resolve, reject);
      },
    );
    if (status < 200 || status > 299) {
      throw new Error(`The bank server answered ${status}`);
    }
    return file;
  } finally {
    clearTimeout(timer);
    stop.abort();
  }
}

export function createHttpBankApi(apiUrl: string, download: Download): BankApi {
  const baseUrl = apiUrl.trim().replace(/\/+$/, '');
  return {
    async getLatest(signal) {
      if (!isWebLink(baseUrl)) {
        throw new Error('BANK_API_URL is not an http or https address');
      }
      const limits = { signal, maxBytes: MANIFEST_BYTES, isPatient: false };
      const { text } = await transfer(download, `${baseUrl}/bank/latest`, limits);
      return manifestSchema.parse(JSON.parse(text.trim()));
    },
    async download(url, options) {
      if (isSecureLink(baseUrl) && !isSecureLink(url)) {
        throw new Error('An https bank server pointed to a plain http file');
      }
      return transfer(download, url, {
        ...options,
        maxBytes: BANK_LIMITS.fileBytes,
        isPatient: true,
      });
    },
  };
}
