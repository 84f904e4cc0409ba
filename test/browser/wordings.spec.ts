import { PNG } from 'pngjs';
import realBank from '../../src/assets/bank.json';
import { edited, fullBank, smallBank } from '../support/banks';
import { SMALL_PHONE } from '../support/chromium';
import { HOUR, SECOND } from '../support/time';
import { expect, test } from './app';

const LONGEST = 30;

test.use({ viewport: SMALL_PHONE });

test('a miss is cleared by each wording in turn, and re-checked the next day', async ({ app }) => {
  await app.install({ bank: fullBank() });
  await app.train('law', '-');
  await app.tap('take-step');
  await expect(app.id('question-text')).toHaveText('Ticket text of a1:');
  await app.play('+');
  await app.tap('finish', 'next-round');
  await expect(app.id('question-text')).toHaveText('Text of a1?');
  await app.play('+');
  await expect(app.id('verdict')).toContainText('Cleared');
  await app.tap('finish', 'go-home');
  await expect(app.id('tile-mistakes')).toBeDisabled();

  await app.pass(23 * HOUR);
  await expect(app.id('recheck')).toBeInViewport({ ratio: 1 });
  await app.tap('recheck', 'finish', 'confirm', 'open-readiness', 'condition-firm');
  await expect(app.text('All clear')).toBeHidden();
  await app.tap('recheck');
  await app.play('-');
  await expect(app.id('verdict')).toContainText('It is back in My Mistakes');
});

test('Resume, Result, Review and the list show the wording that was answered', async ({ app }) => {
  const missed = 'Ticket text of a1:You answered: False for a1Correct answer: True for a1';
  await app.install({ bank: fullBank() });
  await app.tap('tile-exam', 'ticket-1');
  await app.play('-');
  await app.page.reload();
  await app.tap('resume');
  await expect(app.id('question-text')).toHaveText('Ticket text of a2:');
  await app.play('++++');
  await app.tap('finish');
  await expect(app.id('review-a1')).toHaveText(missed);
  await app.tap('review-a1');
  await expect(app.option('False for a1')).toContainText('Your answer');
  await app.tap('back', 'go-home', 'tile-mistakes', 'reveal');
  await expect(app.id('mistake-a1')).toContainText(missed);
  await app.tap('mistake-a1');
  await expect(app.id(/question-text|exam-wording/)).toHaveText([
    'Text of a1?',
    'Ticket text of a1:',
  ]);
});

test("an old ticket's key never shows without today's law", async ({ app }) => {
  await app.install({ bank: edited(fullBank(), { a1: { formerAnswer: 'True for a1' } }) });
  await app.train('law', '-');
  await app.tap('take-step');
  await app.play('+');
  await expect(app.page.getByText("Under today's law: Right for a1")).toBeInViewport();
  await app.tap('finish');
  await expect(app.id('review-a1')).toContainText("Under today's law: Right for a1");
});

test(`after a miss on the ${LONGEST} longest wordings, the right answer is whole on screen`, async ({
  app,
  page,
}) => {
  const lengthOf = ({ options }) => options.join('').length;
  const questions = realBank.questions
    .flatMap(question => [
      question,
      ...(question.examWording ? [{ ...question, ...question.examWording }] : []),
    ])
    .sort((a, b) => lengthOf(b) - lengthOf(a))
    .slice(0, LONGEST)
    .map((wording, number) => ({
      ...wording,
      id: `long-${number}`,
      number,
      categoryId: null,
      topicId: realBank.topics[0].id,
      examWording: null,
    }));
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.install({ lang: 'ru', bank: { ...realBank, questions, tickets: [] } });
  await app.tap('take-step');
  for (const { options, correctIndex } of questions) {
    await app.play('-');
    const right = app.option(options[correctIndex]).or(app.id('right-answer')).last();
    await expect(right).toBeInViewport({ ratio: 0.99 });
    await expect(app.text('Неверно')).toBeInViewport({ ratio: 0.99 });
  }
  await app.tap(`map-${LONGEST - 1}`);
  await expect(app.id('question-text')).toHaveText(questions.at(-2).text);
  await app.pass(SECOND);
  await expect(app.id('question-text')).toBeInViewport({ ratio: 0.99 });
});

test('a tall picture keeps its proportions, and enlarges on a tap', async ({ app }) => {
  const tall = `data:image/png;base64,${PNG.sync.write(new PNG({ width: 400, height: 1000 })).toString('base64')}`;
  await app.install({
    bank: edited(smallBank(), { a1: { imageUrl: 'tall' } }, { images: { tall } }),
  });
  await app.tap('take-step');
  const sizeOf = async id => {
    const { width, height } = await app.id(id).boundingBox();
    return [width, height].map(Math.round);
  };
  await expect.poll(() => sizeOf('image')).toEqual([154, 384]);
  await app.tap('image');
  expect(await sizeOf('enlarged-image')).toEqual([328, 820]);
});
