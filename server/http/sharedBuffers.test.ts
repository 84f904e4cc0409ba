import { SharedBuffers } from './sharedBuffers';

test('readers share one copy, whether they come during the load or after it', async () => {
  const buffers = new SharedBuffers();
  const load = jest.fn(async () => Buffer.from('bank'));
  const [first, second] = await Promise.all([buffers.get('a', load), buffers.get('a', load)]);
  expect(second).toBe(first);
  expect(await buffers.get('b', load)).not.toBe(first);
  expect(await buffers.get('a', load)).toBe(first);
  expect(load).toHaveBeenCalledTimes(2);
});

test('a failed load is tried again', async () => {
  const buffers = new SharedBuffers();
  await expect(buffers.get('a', () => Promise.reject(new Error('down')))).rejects.toThrow('down');
  expect(String(await buffers.get('a', async () => Buffer.from('bank')))).toBe('bank');
});
