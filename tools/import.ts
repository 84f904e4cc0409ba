import { existsSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../server/command';
import { readArguments } from './arguments';
import { BUNDLED_BANK, BUNDLED_SOURCES, readBankArgument } from './bankFile';
import { applyDraft } from './importing/applying/applyDraft';
import { makeDraft } from './importing/makeDraft';

const USAGE = `Run it in one of two ways:
  npm run bank:import -- FILE --out DRAFT [--encoding NAME] [--sources FOLDER]
  npm run bank:import -- --apply DRAFT [--sources FOLDER]`;

void runCommand(async () => {
  const { values, positionals } = readArguments({
    allowPositionals: true,
    options: {
      out: { type: 'string' },
      encoding: { type: 'string' },
      apply: { type: 'string' },
      sources: { type: 'string', default: BUNDLED_SOURCES },
    },
  });
  const { out, encoding, apply, sources } = values;
  const [file, ...others] = positionals;

  if (file && out && !apply && others.length === 0) {
    console.log(await makeDraft({ file, out, encoding, sources }));
  } else if (apply && !file && !out) {
    const built = path.join(sources, '..', BUNDLED_BANK);
    const builtVersion = existsSync(built) ? readBankArgument([built]).bank.version : undefined;
    console.log(applyDraft({ draft: apply, sources, builtVersion }));
  } else {
    throw new Error(USAGE);
  }
});
