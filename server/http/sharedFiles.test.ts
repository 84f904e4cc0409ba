import { setImmediate as nextTurn } from 'node:timers/promises';
import { PIECE_BYTES } from '../db/pieces';
import { SharedFiles } from './sharedFiles';

const FILE = { checksum: 'a', encoding: 'gzip', size: PIECE_BYTES + 1 };
const loadStart = async (_file, start) => Buffer.from(String(start));

test('readers share one copy, whether they come during the load or after it', async () => {
  const load = jest.fn(loadStart);
  const files = new SharedFiles(load);
  const first = files.piecesOf(FILE);
  expect(files.piecesOf(FILE)).toBe(first);
  expect((await Promise.all(first)).map(Number)).toEqual([0, PIECE_BYTES]);
  expect(files.piecesOf(FILE)).toBe(first);
  expect(load).toHaveBeenCalledTimes(2);
  expect(files.piecesOf({ ...FILE, checksum: 'b' })).not.toBe(first);
  expect(files.piecesOf({ ...FILE, encoding: 'identity' })).not.toBe(first);
});

test('a failed load is tried again', async () => {
  const files = new SharedFiles(jest.fn(loadStart).mockRejectedValueOnce(new Error('down')));
  await expect(files.piecesOf(FILE)[0]).rejects.toThrow('down');
  await nextTurn();
  expect(String(await files.piecesOf(FILE)[0])).toBe('0');
});
