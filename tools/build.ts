// npm run bank:build -- [--unreleased] [--retire COUNT] [--sources FOLDER] [--out FILE]
import { writeFileSync } from 'node:fs';
import { runCommand } from '../server/command';
import { ticketPool } from '../src/domain/bank/consistency';
import type { Bank } from '../src/domain/bank/schema';
import { readArguments } from './arguments';
import { BUNDLED_BANK, BUNDLED_SOURCES, parseBank, summarise } from './bankFile';
import { nameOf } from './releasing/answers';
import { requireFitToFollowCommit } from './releasing/committed';
import { RELEASE_RULES } from './releasing/releaseRules';
import { compileBank } from './sources/compileBank';
import { capped, counted, outline } from './text';

function noticeQuestionsInNoTicket(bank: Bank): void {
  const held = new Set(bank.tickets.flatMap(ticket => ticket.questionIds));
  const names = ticketPool(bank)
    .filter(({ id }) => !held.has(id))
    .map(nameOf);
  if (held.size > 0 && names.length > 0) {
    console.log(
      outline(`Notice: no ticket holds ${counted(names.length, 'exam question')}:`, capped(names)),
    );
  }
}

void runCommand(async () => {
  const { sources, out, ...permissions } = readArguments({
    options: {
      sources: { type: 'string', default: BUNDLED_SOURCES },
      out: { type: 'string', default: BUNDLED_BANK },
      unreleased: { type: 'boolean' },
      retire: { type: 'string' },
    },
  }).values;

  const bytes = Buffer.from(`${JSON.stringify(compileBank(sources), null, 2)}\n`);
  // Read back as bank:publish will read it, which also holds the file to its size limit.
  const file = { name: out, bytes, bank: parseBank(bytes, RELEASE_RULES) };
  await requireFitToFollowCommit(file, permissions);
  writeFileSync(out, bytes);
  console.log(`Wrote ${out}: ${summarise(file)}.`);
  noticeQuestionsInNoTicket(file.bank);
});
