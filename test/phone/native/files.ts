// react-native-fs's native half, after its Downloader and RNFSManager in Java and Objective-C.
import { basename } from 'node:path';

const FOLDER = '/temporary';
const CHUNK_BYTES = 1024;

/**
 * `device.serve(url)` stands for the network. It gives a body, and may add a status, `cutAt` (the
 * byte at which the line drops) or `stallAt` (the byte after which nothing comes).
 */
export function filesModule(device) {
  const { files, later, emit } = device;
  const stops = new Map();
  const never = () => new Promise(() => {});

  /** Hands on all that has come so far, and ends with "done", "cut" or "stopped". */
  async function receive(jobId, { body, cutAt = Infinity, stallAt = Infinity }, onBytes) {
    let isStopped = false;
    const stopped = new Promise(resolve => stops.set(jobId, () => resolve((isStopped = true))));
    const bytes = Buffer.from(body);
    for (let count = 0; count < bytes.length; count += CHUNK_BYTES) {
      // Android learns of a stop only with the next bytes.
      await (count < stallAt ? later() : device.platform === 'ios' ? stopped : never());
      if (isStopped || count >= cutAt) {
        return isStopped ? 'stopped' : 'cut';
      }
      onBytes(bytes.subarray(0, count + CHUNK_BYTES));
    }
    return 'done';
  }

  function write(path, bytes) {
    if (bytes.length > device.freeBytes) {
      throw new Error('No space left on device');
    }
    files.set(path, bytes);
  }

  async function downloadOnAndroid({ jobId, toFile }, answer, statusCode) {
    if (statusCode >= 300) {
      return { jobId, statusCode, bytesWritten: 0 };
    }
    emit('DownloadBegin', { jobId, statusCode });
    write(toFile, Buffer.alloc(0));
    const ending = await receive(jobId, answer, bytes => {
      emit('DownloadProgress', { jobId, bytesWritten: bytes.length });
      write(toFile, bytes);
    });
    if (ending !== 'done') {
      throw new Error(ending === 'cut' ? 'unexpected end of stream' : 'Download has been aborted');
    }
    return { jobId, statusCode, bytesWritten: files.get(toFile).length };
  }

  async function downloadOnIos({ jobId, toFile, hasBeginCallback }, answer, statusCode) {
    const partial = `${FOLDER}/CFNetworkDownload_${jobId}.tmp`;
    const ending = await receive(jobId, answer, bytes => {
      const isFirst = !files.has(partial);
      write(partial, bytes);
      if (isFirst) {
        emit('DownloadBegin', { jobId, statusCode });
      } else if (hasBeginCallback && statusCode === 200) {
        emit('DownloadProgress', { jobId, bytesWritten: bytes.length });
      }
    });
    if (ending !== 'done') {
      // It keeps the partial file, and its promise, for a resumption.
      emit('DownloadResumable', { jobId });
      return never();
    }
    const bytes = files.get(partial);
    files.delete(partial);
    if (statusCode >= 300) {
      return { jobId, statusCode };
    }
    files.set(toFile, bytes);
    return { jobId, statusCode, bytesWritten: bytes.length };
  }

  async function existing(path) {
    await later();
    if (!files.has(path)) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return path;
  }

  return {
    RNFSTemporaryDirectoryPath: FOLDER,
    addListener() {},
    removeListeners() {},
    async downloadFile(options) {
      await later();
      const answer = device.serve(options.fromUrl);
      const download = device.platform === 'ios' ? downloadOnIos : downloadOnAndroid;
      return download(options, answer, answer.status ?? 200);
    },
    stopDownload: jobId => stops.get(jobId)?.(),
    readDir: () => later(() => [...files.keys()].map(path => ({ path, name: basename(path) }))),
    readFile: async path => files.get(await existing(path)).toString('base64'),
    unlink: async path => files.delete(await existing(path)),
  };
}
