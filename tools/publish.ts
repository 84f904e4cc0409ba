// npm run bank:publish -- [FILE] [--dry-run]
import { parseArgs } from 'node:util';
import { messageOf, runCommand } from '../server/command';
import { createPool } from '../server/db/pool';
import { databaseSettings, readSettings } from '../server/settings';
import { readBankArgument, summarise } from './bankFile';
import { release, review } from './releasing/release';

void runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean' } },
  });
  // Without the "--" before it, npm keeps the flag for itself, and a publish cannot be undone.
  const isDryRun = values['dry-run'] || process.env.npm_config_dry_run === 'true';
  const file = readBankArgument(positionals);
  console.log(`The bank is valid: ${summarise(file)}.`);

  const pool = createPool(readSettings(databaseSettings).DATABASE_URL);
  try {
    await pool.query('SELECT 1').catch(error => {
      throw new Error(`Cannot reach the PostgreSQL at DATABASE_URL: ${messageOf(error)}`);
    });
    if (isDryRun) {
      await review(pool, file.bank);
      console.log('Dry run: nothing was stored.');
    } else {
      await release(pool, file);
      console.log(`Published version ${file.bank.version}.`);
    }
  } finally {
    await pool.end();
  }
});
