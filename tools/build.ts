// npm run bank:build -- [--unreleased] [--sources FOLDER] [--out FILE]
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runCommand } from '../server/command';
import { BUNDLED_BANK, parseBank, summarise } from './bankFile';
import { requireHigherVersion } from './releasing/versionGuard';
import { compileBank } from './sources/compileBank';

void runCommand(() => {
  const { sources, out, unreleased } = parseArgs({
    options: {
      sources: { type: 'string', default: 'content' },
      out: { type: 'string', default: BUNDLED_BANK },
      unreleased: { type: 'boolean', default: false },
    },
  }).values;

  const bytes = Buffer.from(`${JSON.stringify(compileBank(sources), null, 2)}\n`);
  // Read back as the app will read it, which also holds the file to its size limit.
  const bank = parseBank(bytes);
  if (!unreleased) {
    requireHigherVersion(bank, out);
  }
  writeFileSync(out, bytes);
  console.log(`Wrote ${out}: ${summarise({ bank, bytes })}.`);
});
