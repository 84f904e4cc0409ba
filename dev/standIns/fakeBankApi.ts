import { headerSchema, type BankFile } from '../../src/domain/bank/schema';
import type { BankApi } from '../../src/platform/bankApi';
import { createHttpBankApi } from '../../src/platform/httpBankApi';
import { nextVersionOf } from '../banks/nextVersion';
import { readFile } from './fetchDownload';

const API_URL = 'https://bank.invalid';
const FILE_URL = `${API_URL}/bank.json`;

/**
 * The app's own client over a pretend network. The answer is "newer", "corrupt", "timeout" or
 * "error"; with any other, the server has just the given bank.
 */
export function createFakeBankApi(answer: string | null, readBank: () => BankFile): BankApi {
  async function publish(): Promise<Record<'manifest' | 'file', Blob>> {
    const bank =
      answer === 'newer' || answer === 'corrupt' ? nextVersionOf(readBank()) : readBank();
    const file = new Blob([JSON.stringify(bank)]);
    const checksum = (await readFile(file)).sha256;
    const manifest = {
      ...headerSchema.parse(bank),
      checksum,
      size: file.size,
      downloadUrl: FILE_URL,
    };
    return {
      manifest: new Blob([JSON.stringify(manifest)]),
      file: answer === 'corrupt' ? new Blob([file, ' ']) : file,
    };
  }
  let published: ReturnType<typeof publish> | undefined;

  return createHttpBankApi(API_URL, async (url, { onProgress }) => {
    if (answer === 'timeout') {
      return new Promise(() => {});
    }
    const body = (await (published ??= publish()))[url === FILE_URL ? 'file' : 'manifest'];
    onProgress(body.size);
    return { status: answer === 'error' ? 500 : 200, ...(await readFile(body)) };
  });
}
