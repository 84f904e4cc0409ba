import type { Download, DownloadedFile } from '../../src/platform/bankApi';

export async function readFile(file: Blob): Promise<DownloadedFile> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()));
  const sha256 = Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('');
  return { sha256, text: await file.text() };
}

export const fetchDownload: Download = async (url, { signal, onProgress }) => {
  const { status, body } = await fetch(url, { signal, cache: 'no-store' });
  const chunks: BlobPart[] = [];
  let bytes = 0;
  await body?.pipeTo(
    new WritableStream({
      write(chunk) {
        chunks.push(chunk);
        onProgress((bytes += chunk.length));
      },
    }),
  );
  return { status, ...(await readFile(new Blob(chunks))) };
};
