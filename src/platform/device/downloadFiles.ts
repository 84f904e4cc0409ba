import { readDir, TemporaryDirectoryPath, unlink } from 'react-native-fs';
import { randomUUID } from 'react-native-quick-crypto';

const PREFIX = 'download-';
// iOS receives into a file of its own, and keeps it after a stop or a cut in order to resume.
const IOS_PARTIAL_PREFIX = 'CFNetworkDownload_';

export function newDownloadPath(): string {
  return `${TemporaryDirectoryPath}/${PREFIX}${randomUUID()}`;
}

/** Also those of a run that was killed. It never rejects: what will not go now goes next time. */
export async function removeDownloadFiles(): Promise<void> {
  const files = await readDir(TemporaryDirectoryPath).catch(() => []);
  await Promise.allSettled(
    files
      .filter(({ name }) => name.startsWith(PREFIX) || name.startsWith(IOS_PARTIAL_PREFIX))
      .map(({ path }) => unlink(path)),
  );
}
