// npm run bank:links -- [FILE] [--timeout SECONDS]
import { runCommand } from '../server/command';
import { readArguments } from './arguments';
import { readBankArgument } from './bankFile';
import { checkLinks, collectLinks, type CheckedLink } from './linking/linkCheck';
import { counted, outline, section } from './text';

function describeLink({ url, detail, usedBy }: CheckedLink): string {
  return outline(`${url} (${detail})`, usedBy);
}

void runCommand(async () => {
  const { values, positionals } = readArguments({
    allowPositionals: true,
    options: { timeout: { type: 'string', default: '20' } },
  });
  if (!/^[1-9]\d{0,2}$/.test(values.timeout)) {
    throw new Error(`--timeout must be 1 to 999 whole seconds, not "${values.timeout}".`);
  }
  const links = collectLinks(readBankArgument(positionals).bank);
  console.log(`Checking ${counted(links.length, 'link')}…`);

  const checked = await checkLinks(links, Number(values.timeout) * 1000);
  const dead = checked.filter(link => link.state === 'dead');
  const moved = checked.filter(link => link.state === 'moved');
  console.log(
    [
      ...section('Dead', dead.map(describeLink)),
      ...section('Moved', moved.map(describeLink)),
      `${dead.length} dead, ${moved.length} moved.`,
    ].join('\n'),
  );
  process.exitCode = dead.length > 0 ? 1 : 0;
});
