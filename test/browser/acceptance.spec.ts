import realBank from '../../src/assets/bank.json';
import { edited, smallBank } from '../support/banks';
import { dumpTables } from '../support/tables';
import { MINUTE } from '../support/time';
import { expect, test } from './app';

test('1. a fresh install works offline', async ({ app }) => {
  await app.install({ offline: '1' });
  await expect(app.id('switch-category')).toContainText(`Bank version ${realBank.version} of`);
  for (const tile of [app.id('tile-mistakes'), app.id('tile-favourites')]) {
    await expect(tile).toBeDisabled();
    await expect(tile).toHaveText(/Nothing here yet0$/);
  }
});

test('2. an exam within the error limit is passed', async ({ app }) => {
  await app.install({ bank: 'acceptance' });
  await app.sitExam('--'.padEnd(20, '+'));
  await expect(app.id('result-headline')).toHaveText('Passed, 90%');
  await expect(app.id('result-reason')).toHaveText('2 errors, 2 allowed');
});

test('3. an exam over the error limit is failed, and fills My Mistakes', async ({ app }) => {
  await app.install({ bank: 'acceptance' });
  const asked = await app.sitExam('---'.padEnd(20, '+'));
  await expect(app.id('result-headline')).toHaveText('Failed, 85%');
  await app.tap('go-home', 'tile-mistakes');
  await expect(app.id(/^mistake-/)).toHaveCount(3);
  for (const id of asked.slice(0, 3)) {
    await expect(app.id(`mistake-${id}`)).toContainText('0 of 2');
  }
});

test('4. an exam times out', async ({ app }) => {
  await app.install({ bank: 'acceptance' });
  await app.tap('tile-exam', 'start');
  await app.play('++');
  await app.pass(20 * MINUTE);
  await expect(app.id('result-headline')).toHaveText('Failed, 10%');
  await expect(app.id('result-reason')).toHaveText('Time ran out');
  expect(await app.query('SELECT state FROM attempts')).toEqual([{ state: 'timedOut' }]);
  await app.tap('go-home');
  await expect(app.id('tile-mistakes')).toHaveText('My Mistakes18');
});

test('5. two right answers clear a mistake', async ({ app }) => {
  await app.install({ bank: smallBank() });
  await app.train('law', '-');
  await app.tap('tile-mistakes', 'start');
  await app.play('+');
  await app.tap('finish', 'back');
  await expect(app.id('mistake-a1')).toContainText('1 of 2');
  await app.tap('start');
  await app.play('+');
  await app.tap('finish');
  await expect(app.id('result-headline')).toBeVisible();
  await app.tap('back');
  await expect(app.text('My Mistakes')).toBeVisible();
  await expect(app.text('All clear')).toBeVisible();
  await app.expectRows('mistake', []);
});

test('6. Marathon needs a topic, and clamps its count', async ({ app }) => {
  await app.install({ bank: smallBank() });
  await app.tap('tile-marathon');
  await expect(app.id('start')).toBeDisabled();
  await app.tap('topic-law', 'topic-handling', 'count-more-10', 'count-more');
  await expect(app.id('count')).toHaveText('10');
  await app.tap('count-less-10');
  await expect(app.id('count')).toHaveText('5');
  await app.tap('topic-handling');
  await expect(app.id('count')).toHaveText('4');
  await app.tap('topic-shotguns', 'count-max');
  await app.page.getByRole('switch', { name: 'Shuffle' }).click();
  await app.tap('start');
  expect(await app.play('++++++')).toEqual(['a1', 'a2', 'a3', 'a4', 's1', 's2']);
});

test('7. a Favourites quiz has exactly the starred questions', async ({ app }) => {
  await app.install({ bank: smallBank() });
  await app.tap('tile-questions');
  for (const id of ['a1', 'a3', 'a4', 'b2']) {
    await app.id(`question-${id}`).getByTestId('star').click();
  }
  await app.tap('tab-home', 'tile-favourites');
  await app.id('question-a4').getByTestId('star').click();
  await app.expectRows('question', ['a1', 'a3', 'b2']);
  await app.tap('start');
  await expect(app.text('Question 1 of 3')).toBeVisible();
  expect(await app.play('+++')).toEqual(['a1', 'a3', 'b2']);
});

test('8. a note is kept, and saving it blank removes it', async ({ app }) => {
  await app.install({ bank: smallBank() });
  await app.tap('tile-questions', 'question-a1');
  await app.writeNote('Mind the warning');
  await app.tap('back', 'question-a1');
  await expect(app.id('note-text')).toHaveText('Mind the warning');
  await app.writeNote(' \n ');
  await expect(app.id('note-text')).toBeHidden();
  expect(await app.query('SELECT * FROM notes')).toEqual([]);
});

test('9. search keeps to the topic and ignores ё', async ({ app }) => {
  const bank = edited(smallBank(), {
    a1: { text: 'Где хранить ружьё?' },
    b1: { text: 'Как чистить РУЖЬЁ?' },
    b3: { options: ['Ружье', 'Карабин'] },
  });
  await app.install({ bank });
  await app.tap('tile-questions', 'filter-topic-handling');
  await app.id('search').pressSequentially('ружье');
  await app.expectRows('question', ['b1', 'b3']);
  await app.id('search').fill('хранить ружье');
  await app.tap('clear-filter');
  await app.expectRows('question', ['a1']);
});

test('10. Statistics chart three exams', async ({ app }) => {
  await app.install({ bank: smallBank() });
  for (const pattern of ['+++++-----', '++++++++--', '++++++++++']) {
    await app.sitExam(pattern);
    await app.tap('go-home');
  }
  await app.tap('tile-statistics');
  await expect(app.id('exam-chart').locator('circle')).toHaveCount(3);
  await expect(app.id('exam-chart')).toHaveAccessibleName(/50%, 80%, 100%$/);
  await expect(app.id(/^figure-/)).toHaveText(['3', '33%', '30']);

  const answers = await app.query('SELECT topicId, isCorrect FROM attemptAnswers');
  const shares = ['law', 'handling'].map(topic => {
    const own = answers.filter(({ topicId }) => topicId === topic);
    return Math.round((100 * own.filter(({ isCorrect }) => isCorrect).length) / own.length);
  });
  await expect(app.id(/^accuracy-(?!chart)/)).toContainText([
    ...shares.map(share => `${share}%`),
    '—',
  ]);
  const barHeights = await app
    .id('accuracy-chart')
    .evaluate(chart =>
      [...chart.querySelectorAll('div')]
        .filter(
          node =>
            getComputedStyle(node).backgroundColor === 'rgb(8, 145, 178)' && node.offsetHeight > 0,
        )
        .map(bar => bar.getBoundingClientRect().height),
    );
  expect(barHeights[0] / barHeights.at(-1)).toBeCloseTo(shares[0] / shares[1], 1);
});

test('11. a corrupt update changes nothing', async ({ app }) => {
  await app.install({ bank: smallBank(), update: 'corrupt' });
  await app.train('law', '+-');
  const before = await dumpTables(app);
  await app.tap('open-settings', 'check-updates');
  await expect(app.id('dialog')).toContainText('The update is damaged');
  expect(await dumpTables(app)).toEqual(before);
  await app.tap('confirm');
  await expect(app.id('check-updates')).toHaveText(/Bank version 1 of 5 January 2027$/);
});

test('12. a retired question keeps its star and note under Archived', async ({ app }) => {
  await app.install({ bank: smallBank(), update: 'newer' });
  await app.tap('tile-questions', 'question-a1');
  await app.writeNote('Keep this');
  await app.tap('star', 'back', 'tab-home', 'open-settings', 'check-updates', 'confirm', 'back');
  await expect(app.id('tile-favourites')).toBeDisabled();

  await app.tap('tile-topics', 'topic-law', 'start');
  await expect(app.id('question-text')).toBeVisible();
  const [{ questionIds }] = await app.query('SELECT questionIds FROM attemptPlans');
  expect(JSON.parse(questionIds)).toEqual(['a1-successor', 'a2', 'a3', 'a4']);

  await app.tap('back', 'tile-questions');
  await expect(app.id('question-a1-successor')).toBeVisible();
  await expect(app.id('question-a1')).toBeHidden();
  await app.tap('filter-archived');
  await expect(app.id('question-a1')).toContainText('Keep this');
  await expect(app.id('star')).toBeChecked();
  await app.tap('question-a1');
  await app.writeNote('Still editable');
  await expect(app.id('note-text')).toHaveText('Still editable');
});
