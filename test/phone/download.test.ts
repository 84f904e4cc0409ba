import { createHash } from 'node:crypto';
import { download } from '../../src/platform/device/download';
import { device } from './setUp';

const BODY = 'Ружьё хранят в сейфе. '.repeat(300);

function fetchAnswer(answer, onProgress = () => {}) {
  const stop = new AbortController();
  device.serve = () => ({ body: BODY, ...answer });
  return download('https://bank.invalid/file', {
    signal: stop.signal,
    onProgress: bytes => onProgress(bytes, stop),
  });
}

describe('a download, which leaves no file behind,', () => {
  afterEach(async () => {
    // A stopped job may still be writing.
    do {
      await device.later();
    } while (device.busy > 0);
    expect([...device.files.keys()]).toEqual([]);
  });

  test('gives the text, the checksum of its bytes, and its progress', async () => {
    const progress = [];
    expect(await fetchAnswer({}, bytes => progress.push(bytes))).toEqual({
      status: 200,
      text: BODY,
      sha256: createHash('sha256').update(BODY).digest('hex'),
    });
    expect(progress.length).toBeGreaterThan(2);
    expect(progress.at(-1)).toBe(Buffer.byteLength(BODY));
  });

  test('gives a bad status without its body', async () => {
    expect(await fetchAnswer({ status: 503 })).toMatchObject({ status: 503, text: '' });
  });

  test('fails when the line drops', async () => {
    await expect(fetchAnswer({ cutAt: 4000 })).rejects.toThrow(/cut off|end of stream/);
  });

  test('fails when the disk fills', async () => {
    device.freeBytes = 4000;
    await expect(fetchAnswer({})).rejects.toThrow('No space left');
  });

  test.each([
    ['while bytes come', Infinity],
    ['in a stall', 2048],
  ])('can be stopped %s', async (_, stallAt) => {
    const stopped = fetchAnswer({ stallAt }, (bytes, stop) => bytes >= 2048 && stop.abort());
    await expect(stopped).rejects.toThrow('stopped');
  });

  test("clears away a killed run's files, and no others", async () => {
    for (const name of ['download-1', 'CFNetworkDownload_a.tmp', 'other']) {
      device.files.set(`/temporary/${name}`, Buffer.from('left'));
    }
    await fetchAnswer({});
    expect(device.files.delete('/temporary/other')).toBe(true);
  });
});
