import { en } from '../locales/en';
import { ru } from '../locales/ru';
import { chooseLanguage } from './language';

const PLURAL = /_(one|few|many|other)$/;

function entriesOf(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );
}

/** Each key with the values that its text takes, plural forms merged. */
function outlineOf(texts) {
  const outline = {};
  for (const [key, text] of entriesOf(texts)) {
    const name = key.replace(PLURAL, '');
    outline[name] = new Set([...(outline[name] ?? []), ...(text.match(/{{.+?}}/g) ?? [])]);
  }
  return outline;
}

test('both languages have the same keys, which take the same values', () => {
  expect(outlineOf(ru)).toEqual(outlineOf(en));
});

test.each([
  ['Russian', ru, ['one', 'few', 'many']],
  ['English', en, ['one', 'other']],
])('every %s count has all its forms', (_, texts, forms) => {
  const keys = entriesOf(texts)
    .map(([key]) => key)
    .filter(key => PLURAL.test(key));
  const stems = new Set(keys.map(key => key.replace(PLURAL, '')));
  expect(keys).toEqual([...stems].flatMap(stem => forms.map(form => `${stem}_${form}`)));
});

test('Russian counts and dates read right without Intl.PluralRules, as on a phone', () => {
  delete Intl.PluralRules;
  const { t } = require('./i18n').createI18n('ru');
  expect([1, 2, 5, 11, 21].map(count => t('common.questions', { count }))).toEqual([
    '1 вопрос',
    '2 вопроса',
    '5 вопросов',
    '11 вопросов',
    '21 вопрос',
  ]);
  expect(t('home.bank', { version: 1, date: '2027-01-07' })).toBe('База № 1 от 7 января 2027');
});

test.each([
  ['en', 'ru', 'en'],
  [null, 'en', 'en'],
  [null, 'de', 'ru'],
  ['{broken', 'en', 'en'],
])('setting %j on a device in %j gives %j', (setting, device, language) => {
  expect(chooseLanguage(setting, device)).toBe(language);
});
