import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { parse, stringify } from 'yaml';
import { docxOf, itemLines } from '../support/lists';
import { createTestDatabase, publishBank, startBankServer } from '../support/postgres';
import { startScript } from '../support/script';
import { expect, test } from './app';

const OPENING = 'По перечню учебного центра.';

/** The bank's exam questions as a centre might print them, in an order of its own. */
function listOf({ questions, topics }) {
  return questions
    .filter(({ topicId }) => !topics.find(topic => topic.id === topicId).extra)
    .map(question => question.examWording ?? question)
    .reverse()
    .flatMap(({ text, options, correctIndex }, index) =>
      itemLines(`1.${index + 1}`, [`${OPENING} ${text}`, options, correctIndex + 1]),
    );
}

test('a list goes from a Word file through PostgreSQL into an exam, and progress stays', async ({
  app,
}) => {
  const [sources, list, draft, built] = ['content', 'list.docx', 'draft.yaml', 'bank.json'].map(
    name => test.info().outputPath(name),
  );
  async function run(script, ...args) {
    const result = await startScript(script, [...args, '--sources', sources]).result;
    expect(result).toMatchObject({ code: 0, stderr: '' });
  }
  async function build() {
    await run('tools/build.ts', '--out', built);
    return JSON.parse(readFileSync(built, 'utf8'));
  }

  cpSync('content', sources, { recursive: true });
  const before = await build();
  writeFileSync(list, await docxOf(listOf(before)));
  await run('tools/import.ts', list, '--out', draft);
  const { items } = parse(readFileSync(draft, 'utf8'));
  writeFileSync(draft, stringify({ items: items.map(item => ({ ...item, flag: undefined })) }));
  await run('tools/import.ts', '--apply', draft);
  const after = await build();
  const keptOf = ({ questions }) =>
    questions.map(each => [each.id, each.explanation, each.provisionId]);
  expect(keptOf(after)).toEqual(keptOf(before));

  const database = await createTestDatabase();
  const server = await startBankServer(database.url);
  try {
    await publishBank(database.url, before);
    await publishBank(database.url, after);
    await app.install({ bank: before, api: server.url });
    const [mistake] = await app.sitExam('-'.padEnd(before.examQuestionCount, '+'));
    await app.tap('go-home', 'open-settings', 'check-updates');
    await expect(app.id('dialog')).toContainText(`Updated to version ${after.version}`);
    await app.tap('confirm', 'back', 'tile-mistakes');
    await app.expectRows('mistake', [mistake]);

    await app.page.reload();
    await app.tap('tile-exam', 'start');
    await expect(app.id('question-text')).toContainText(OPENING);
  } finally {
    await server.stop();
    await database.drop();
  }
});
