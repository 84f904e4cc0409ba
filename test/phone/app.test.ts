import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native/pure';
import { AccessibilityInfo, Linking, TextInput } from 'react-native';
import { TSpan } from 'react-native-svg';
import { headerSchema } from '../../src/domain/bank/schema';
import { openDatabase } from '../../src/platform/device/database';
import releasedRows from '../fixtures/phone-v1.rows.json';
import { edited, question, smallBank } from '../support/banks';
import { dumpTables } from '../support/tables';
import { MINUTE } from '../support/time';
import {
  answer,
  find,
  goBack,
  has,
  install,
  launch,
  modal,
  option,
  quit,
  reports,
  sleep,
  tap,
  textOf,
  touch,
  wait,
} from './app';
import { device } from './setUp';
import { layOut } from './yoga';

const FILE = 'desyatka.db';

const storedRows = async () => dumpTables(await openDatabase(device.settings.get('database')));

async function startExam(bank) {
  await install(bank);
  await tap('tile-exam', 'start');
}

async function typeNote(text) {
  await tap('note');
  find('note-input').props.onChangeText(text);
  await wait();
}

/** Opens a training whose only question is this one. */
async function study(fields, bankFields) {
  const questions = [question('a1', 'law', fields)];
  await install(smallBank({ questions, examQuestionCount: 1, examMaxErrors: 0, ...bankFields }));
  await tap('tile-training', 'stage-law');
}

describe('the app', () => {
  afterEach(async () => {
    await quit();
    expect(reports).toEqual([]);
  });

  describe('in an exam', () => {
    test('a pass with one blank is stored, and drawn in the charts', async () => {
      await startExam();
      await answer('+++++++++');
      await tap('finish', 'confirm');
      expect(textOf(find('result-headline'))).toBe('Passed, 90%');
      await quit();
      await launch();
      await tap('tab-statistics');
      expect(find('exam-chart').props['aria-label']).toContain('90%');
      expect(find('exam-chart').findAllByType('RNSVGCircle')).toHaveLength(1);
      expect(has('accuracy-chart')).toBe(true);
    });

    test("the system's Back leaves at once before an answer, and asks after one", async () => {
      await startExam();
      await goBack();
      await tap('tile-exam', 'start');
      await answer('+');
      await goBack();
      expect(textOf(find('dialog'))).toContain('Leave the quiz?');
      await goBack();
      expect([has('dialog'), has('timer')]).toEqual([false, true]);
      await goBack();
      await tap('confirm');
      expect(has('timer')).toBe(false);
      await quit();
      await launch();
      await tap('resume');
      expect(textOf()).toContain('Question 2 of 10');
    });

    test('the clock runs on in the background, and can end the exam there', async () => {
      await startExam();
      await answer('+');
      await sleep(5 * MINUTE);
      expect(textOf(find('timer'))).toMatch(/^14:5\d$/);
      await sleep(15 * MINUTE);
      expect(textOf(find('result-headline'))).toBe('Failed, 10%');
    });

    test.each([
      [80, 20],
      [80, 180],
      [200, 400],
    ])('a second touch after %d ms, held for %d, answers nothing', async (gapMs, heldMs) => {
      await startExam();
      touch(option(/^Right/))();
      await wait(gapMs);
      const lift = touch(option(/^Right/));
      await wait(heldMs);
      lift();
      await wait();
      expect(textOf()).toContain('Question 2 of 10');
      expect((await storedRows()).attemptAnswers).toHaveLength(1);
    });
  });

  describe('in a sheet', () => {
    test('Back closes the sheet and not the quiz, and asks about a typed note', async () => {
      await startExam();
      await tap('note');
      await goBack();
      expect([has('sheet'), has('timer')]).toEqual([false, true]);
      await typeNote('Сейф — под замок 🔒');
      await goBack();
      expect(textOf(find('dialog'))).toContain('Save the note?');
      await goBack();
      expect(find('note-input').props.value).toBe('Сейф — под замок 🔒');
      await tap('note-save');
      expect([has('sheet'), has('timer')]).toEqual([false, true]);
      expect((await storedRows()).notes).toMatchObject([{ text: 'Сейф — под замок 🔒' }]);
    });

    test('the title is spoken and the note focused once the system has shown the Modal', async () => {
      await startExam();
      for (let opening = 0; opening < 2; opening++) {
        jest.clearAllMocks();
        await tap('note');
        const { focus } = screen.UNSAFE_getByType(TextInput).instance;
        expect(focus).not.toHaveBeenCalled();
        modal().props.onShow();
        await wait();
        expect(focus).toHaveBeenCalledTimes(1);
        expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Note']]);
        await tap('close-sheet');
      }
    });

    test('on a full disk, Retry stays in the one Modal until the note is saved', async () => {
      await startExam();
      const { instance } = modal();
      // Two such notes need a second page.
      await typeNote('🔒'.repeat(1000));
      await tap('note-save', 'map-2');
      await typeNote('🔒'.repeat(1000));
      device.fileOf(FILE).run('VACUUM; PRAGMA max_page_count = 1');
      await tap('note-save', 'confirm');
      expect(reports.splice(0)).toEqual(Array(2).fill('database or disk is full'));
      device.fileOf(FILE).run('PRAGMA max_page_count = 100000');
      await tap('confirm');
      expect((await storedRows()).notes).toHaveLength(2);
      expect(modal().instance).toBe(instance);
    });
  });

  describe('with a law link', () => {
    beforeEach(async () => {
      await study({ lawRefId: 'act', provisionId: 'use' });
      await answer('+');
      await tap('law-reference');
    });

    test('a network of unknown type counts as online', async () => {
      device.connect('none');
      await wait();
      expect(textOf(find('law-link'))).toBe("Opens when you're online");
      device.connect('unknown');
      await wait();
      Linking.openURL.mockReset().mockResolvedValue(true);
      await tap('law-link');
      expect(Linking.openURL.mock.calls).toEqual([['https://www.law.test/act/24']]);
    });

    test('a link that will not open gives its address', async () => {
      Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
      await tap('law-link');
      expect(textOf(find('sheet'))).toContain('into a browser:https://www.law.test/act/24');
    });
  });

  describe('with an SVG picture', () => {
    const showSvg = xml =>
      study(
        { imageUrl: 'sight' },
        { images: { sight: `data:image/svg+xml;base64,${Buffer.from(xml).toString('base64')}` } },
      );

    test.each([
      '<svg viewBox="0,0, 300,100">',
      '\ufeff<?xml version="1.0"?>\r\n<svg width="30mm" height="10mm">',
    ])('%j is drawn in its own shape, with its Russian label', async opening => {
      await showSvg(`${opening}<text x="1" y="9">Мушка</text></svg>`);
      expect(find('image').props.style).toContainEqual({ aspectRatio: 3 });
      await tap(screen.getByRole('button', { name: /enlarge/i }));
      expect(find('enlarged-image').findByType(TSpan).props.children).toBe('Мушка');
    });

    test('a broken one gives the placeholder', async () => {
      await showSvg('<svg viewBox="0 0 1 1"><g></svg>');
      expect(has('image-placeholder')).toBe(true);
    });
  });

  describe.each([
    ['no actions', ['tile-exam']],
    ['actions', ['tile-exam', 'start']],
  ])('in a header with %s, Yoga at 360 dp', (_, way) => {
    test('centres a title, and keeps a long one clear of the buttons', async () => {
      await install();
      await tap(...way);
      const [title] = screen.getAllByRole('heading');
      let header = title;
      while (header.findAllByProps({ testID: 'back' }).length === 0) {
        header = header.parent;
      }
      const buttons = header.findAll(
        ({ type, props }) => type === 'View' && props.role === 'button',
      );

      const [short, ...longer] = layOut(header, 360, [150, 200, 240, 280, 330, 900]);
      expect(short.get(title).left + short.get(title).right).toBe(360);
      for (const edges of longer) {
        const [back, ...actions] = buttons.map(button => edges.get(button));
        const row = [back, edges.get(title), ...actions].flatMap(({ left, right }) => [
          left,
          right,
        ]);
        // Rounding may cost a point.
        row.forEach((edge, index) => expect(edge - (row[index + 1] ?? 360)).toBeLessThanOrEqual(1));
        expect(back.right - back.left).toBeGreaterThanOrEqual(44);
      }
    });
  });

  describe('in an update', () => {
    const longer = Object.fromEntries(
      smallBank().questions.map(({ id }) => [id, { explanation: `Пояснение ${id}. `.repeat(90) }]),
    );

    async function publish(fileFault) {
      const bank = edited(smallBank(), longer);
      const body = JSON.stringify(bank);
      const manifest = {
        ...headerSchema.parse(bank),
        checksum: createHash('sha256').update(body).digest('hex'),
        size: Buffer.byteLength(body),
        downloadUrl: 'https://bank.invalid/file',
      };
      device.serve = url =>
        url === manifest.downloadUrl ? { body, ...fileFault } : { body: JSON.stringify(manifest) };
      await install();
      await tap('open-settings');
    }

    test('a disk that fills in mid-install changes nothing, and Retry installs', async () => {
      await publish();
      const before = await storedRows();
      const { instance } = modal();
      device.fileOf(FILE).run('PRAGMA max_page_count = 1');
      await tap('check-updates');
      expect(reports.splice(0)).toEqual(['database or disk is full']);
      expect(await storedRows()).toEqual(before);
      device.fileOf(FILE).run('PRAGMA max_page_count = 100000');
      await tap('confirm');
      expect(textOf(find('dialog'))).toContain('Updated to version 2');
      expect((await storedRows()).questions[0].explanation).toContain('Пояснение a1.');
      expect(modal().instance).toBe(instance);
      expect(device.files.size).toBe(0);
    });

    test('Back cancels a stalled download, and leaves no file', async () => {
      await publish({ stallAt: 10_000 });
      await tap('check-updates');
      expect(screen.getByRole('progressbar').props['aria-valuenow']).toBeGreaterThan(10);
      await goBack();
      expect(has('dialog')).toBe(false);
      expect(device.files.size).toBe(0);
    });

    test("the wait for the server has a name for a phone's screen reader", async () => {
      await publish();
      device.serve = () => ({ body: '{}', stallAt: 0 });
      await tap('check-updates');
      expect(screen.getByRole('progressbar', { name: /Checking/ }).type).toBe('View');
      await tap('cancel-update');
    });
  });

  describe('with stored data', () => {
    test("the first release's database is migrated whole, and its quiz goes on", async () => {
      device.putFile(FILE, new Uint8Array(readFileSync('test/fixtures/phone-v1.sqlite')));
      device.settings.set('categoryId', 'smoothbore');
      jest.setSystemTime(new Date(releasedRows.attempts.at(-1).lastActionAt));
      await launch();
      expect(await storedRows()).toMatchObject(releasedRows);
      await tap('resume');
      await answer('+');
      const { attemptAnswers } = await storedRows();
      expect(attemptAnswers).toHaveLength(releasedRows.attemptAnswers.length + 1);
    });

    /** Zeroes the first page of a table or an index of a used app. Gives the rows that it had. */
    async function damage(name, from = 0) {
      await startExam();
      await answer('+-');
      await typeNote('Заметка');
      await tap('note-save');
      await quit();
      const rows = await storedRows();
      const driver = await openDatabase();
      const [{ page_size: size }] = await driver.query('PRAGMA page_size');
      const [root] = await driver.query('SELECT * FROM sqlite_master WHERE name = ?', [name]);
      const start = ((root?.rootpage ?? 1) - 1) * size;
      await quit();
      device.putFile(
        FILE,
        device
          .fileOf(FILE)
          .export()
          .fill(0, start + from, start + size),
      );
      await launch();
      return rows;
    }

    test('a damaged table is repaired into a second file, and the exam goes on', async () => {
      const { notes, attemptAnswers } = await damage('categories');
      expect(reports.splice(0)).toEqual(['database disk image is malformed']);
      await tap('repair');
      expect(textOf()).toContain('All of your progress, favourites and notes were saved.');
      await tap('confirm', 'resume');
      expect(textOf()).toContain('Question 3 of 10');
      expect(await storedRows()).toMatchObject({ notes, attemptAnswers });
      expect([...device.databases.keys()]).toEqual([FILE, expect.stringMatching(/^repaired-/)]);
    });

    test.each([
      ['header', 0, /not a database/],
      ['list of tables', 100, /malformed/],
    ])(
      'a file that will not open for its damaged %s is offered the repair',
      async (_, from, cause) => {
        await damage('sqlite_master', from);
        expect(reports.splice(0)).toEqual([expect.stringMatching(cause)]);
        await tap('repair');
        expect(textOf()).toContain('These could not be saved');
        await tap('confirm');
        expect(has('tile-exam')).toBe(true);
      },
    );
  });
});
