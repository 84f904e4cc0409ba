import { question } from '../../../test/support/banks';
import { findQuestions, fold, searchTextOf, wordMatcher } from './questionSearch';

const finds = (query, text) => wordMatcher(query)(fold(text));

test.each(['ружье', 'РУЖЬЁ', 'ружье\u0308', '  ружьё ', '\u00a0ружье\u00a0'])(
  '%j finds either spelling',
  query => {
    expect(
      ['Моё ружьё', 'Мое ружье', 'Моё ружье\u0308', 'Мой карабин'].map(text => finds(query, text)),
    ).toEqual([true, true, true, false]);
  },
);

test('«й» is not «и», however it is composed', () => {
  expect(finds('бой', 'бои')).toBe(false);
  expect(finds('бои', 'бои\u0306')).toBe(false);
  expect(finds('бои\u0306', 'бой')).toBe(true);
});

test.each(['%', '_', "'", '\\', '.*', '('])('%s is plain text', sign => {
  expect(finds(sign, `до ${sign} после`)).toBe(true);
  expect(finds(sign, 'до и после')).toBe(false);
});

test('every word must occur, in any order', () => {
  expect(finds('сейф хранить', 'Хранить в сейфе')).toBe(true);
  expect(finds('сейф носить', 'Хранить в сейфе')).toBe(false);
});

test('a question is found by its label and options, not by its explanation', () => {
  const text = searchTextOf(question('a1', 'law', { label: '1.47' }));
  expect(['1.47', 'also wrong', 'explanation'].map(query => wordMatcher(query)(text))).toEqual([
    true,
    true,
    false,
  ]);
});

test.each(['1.4', '№ 1.4', '№1,4'])('%j puts the question with that label first', query => {
  const listed = ['1.40', '2.1', '1.4'].map(label => ({
    label,
    searchText: searchTextOf(question('a1', 'law', { label })),
  }));
  expect(findQuestions(listed, query).map(({ label }) => label)).toEqual(['1.4', '1.40']);
});
