import { downloadFile, type DownloadResult, readFile, stopDownload, unlink } from 'react-native-fs';
import { bufferToString, createHash, stringToBuffer } from 'react-native-quick-crypto';
import type { Download, DownloadedFile, TransferOptions } from '../bankApi';
import { newDownloadPath, removeDownloadFiles } from './downloadFiles';

// Longer than the caller's time-outs, so that those decide.
const NATIVE_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 100;

const stoppedError = (): Error => new Error('The download was stopped');

function throwIfStopped(signal: AbortSignal): void {
  if (signal.aborted) {
    throw stoppedError();
  }
}

function save(
  url: string,
  path: string,
  { signal, onProgress }: TransferOptions,
): Promise<DownloadResult> {
  // On iOS the job's own promise may never settle after a stop or a cut.
  return new Promise((resolve, reject) => {
    const job = downloadFile({
      fromUrl: url,
      toFile: path,
      connectionTimeout: NATIVE_TIMEOUT_MS,
      readTimeout: NATIVE_TIMEOUT_MS,
      // By time and not by percent, since a compressed body has no known length.
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
      // iOS reports no progress without it.
      begin: () => {},
      resumable: () => reject(new Error('The download was cut off')),
    });
    job.promise.then(resolve, reject);

    signal.addEventListener('abort', () => {
      stopDownload(job.jobId);
      reject(stoppedError());
      // Android stops only at the next bytes, and may create the file before they come.
      job.promise.finally(() => unlink(path)).catch(() => {});
    });
  });
}

// From base64, because react-native-fs decodes UTF-8 in JavaScript, far too slowly for a bank.
function decode(base64: string): DownloadedFile {
  const bytes = stringToBuffer(base64, 'base64');
  return {
    sha256: createHash('sha256').update(bytes).digest('hex'),
    text: bufferToString(bytes, 'utf8'),
  };
}

export const download: Download = async (url, options) => {
  throwIfStopped(options.signal);
  const path = newDownloadPath();
  try {
    const { statusCode, bytesWritten } = await save(url, path, options);
    // Progress skips steps, so the caller may learn only now that the file is too large to read.
    options.onProgress(bytesWritten);
    throwIfStopped(options.signal);
    // An answer outside 2xx is not saved.
    const base64 = bytesWritten > 0 ? await readFile(path, 'base64') : '';
    return { status: statusCode, ...decode(base64) };
  } finally {
    await removeDownloadFiles();
  }
};
