// npm run bank:publish -- [FILE] [--dry-run] [--retire COUNT]
import { messageOf, runCommand } from '../server/command';
import { createPool } from '../server/db/pool';
import { databaseSettings, readSettings } from '../server/settings';
import { readArguments } from './arguments';
import { readBankArgument, summarise } from './bankFile';
import { requireFresh, sourcesOf } from './releasing/freshness';
import { release, review } from './releasing/release';
import { RELEASE_RULES } from './releasing/releaseRules';

void runCommand(async () => {
  const { values, positionals } = readArguments({
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean' }, retire: { type: 'string' } },
  });
  const file = readBankArgument(positionals, RELEASE_RULES);
  const sources = sourcesOf(file);
  if (sources) {
    requireFresh(file, sources);
  }
  const options = { retire: values.retire, hasSources: sources !== undefined };
  console.log(`The bank is valid: ${summarise(file)}.`);

  const pool = createPool(readSettings(databaseSettings).DATABASE_URL);
  try {
    await pool.query('SELECT 1').catch(error => {
      throw new Error(`Cannot reach the PostgreSQL at DATABASE_URL: ${messageOf(error)}`);
    });
    if (values['dry-run']) {
      await review(pool, file.bank, options);
      console.log('Dry run: nothing was stored.');
    } else {
      await release(pool, file, options);
      console.log(`Published version ${file.bank.version}.`);
    }
  } finally {
    await pool.end();
  }
});
