import { existsSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { BUNDLED_BANK, BUNDLED_SOURCES, type ValidBankFile } from '../bankFile';
import { compileBank } from '../sources/compileBank';

/** The folder that a checkout's bundled bank is built from. Any other file has none. */
export function sourcesOf({ name }: ValidBankFile): string | undefined {
  // The native one also settles the letters' case, which macOS lets differ.
  const location = realpathSync.native(name);
  const ending = path.join(path.sep, BUNDLED_BANK);
  const sources = path.join(location.slice(0, -ending.length), path.sep, BUNDLED_SOURCES);
  return location.endsWith(ending) && existsSync(sources) ? sources : undefined;
}

export function requireFresh({ name, bank }: ValidBankFile, sources: string): void {
  if (JSON.stringify(bank) !== JSON.stringify(compileBank(sources))) {
    throw new Error(`Refused: ${name} is not what its sources build. Run npm run bank:build.`);
  }
}
