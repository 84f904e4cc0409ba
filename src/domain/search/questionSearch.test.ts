import { fullBank, question } from '../../../test/support/banks';
import { findQuestions, searchTextOf } from './questionSearch';
import { fold } from './words';

const finds = (query, text) => findQuestions([{}], query, () => fold(text)).length > 0;

test.each([
  ['самооборона', 'оружие самообороны'],
  ['необходимая оборона', 'в состоянии необходимой обороны'],
  ['Росгвардия', 'сообщить в Росгвардию'],
  ['охота', 'на охоте'],
  ['гильзами', 'дульце гильз'],
  ['ружьё', 'пять ружей'],
  ['винтовка', 'двух винтовок'],
  ['курок', 'спуск курка'],
  ['бойка', 'сломан боёк'],
  ['носят', 'можно носить'],
  ['дней', 'за один день'],
  ['пули', 'с пулей'],
  ['"Отбой"', 'команда «Отбой!»'],
  ['сейф — ключ?', 'ключи от сейфа'],
  ['25Дж', 'до 25\u00a0Дж'],
  ['патро\u0301н', 'патроны'],
  ['патрóн', 'патроны'],
  ['пат\u00adрон\u200b', 'патроны'],
  ['патрон', 'пат\u00adро\u0301ны'],
  ['ствольн', 'гладкоствольное'],
])('%j finds %j', (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test.each([
  ['бой', 'более оборона бок'],
  ['пуля', 'пулемёт и пульт'],
  ['тире', 'транспортирование'],
])('the short stem of %j does not find %j', (query, text) => {
  expect(finds(query, text)).toBe(false);
});

test.each(['ружье', 'РУЖЬЁ', 'ружье\u0308', '  ружьё ', '\u00a0ружье\u00a0'])(
  '%j finds either spelling',
  query => {
    expect(
      ['Моё ружьё', 'Мое ружье', 'Моё ружье\u0308', 'Мой карабин'].map(text => finds(query, text)),
    ).toEqual([true, true, true, false]);
  },
);

test('«й» is not «и», however it is composed', () => {
  expect(finds('зайка', 'заика')).toBe(false);
  expect(finds('заика', 'заи\u0306ка')).toBe(false);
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

test('a question is found by its label and both wordings, not by its explanation', () => {
  const text = searchTextOf({ ...fullBank().questions[0], label: '1.47' });
  const queries = ['1.47', 'also wrong', 'ticket', 'also false', 'explanation'];
  expect(queries.map(query => finds(query, text))).toEqual([true, true, true, true, false]);
});

test.each(['1.4', '№ 1.4', '№1,4', '1.4.', 'Вопрос 1.4'])(
  '%j puts the question with that label first',
  query => {
    const listed = ['1.40', '2.1', '1.4'].map(label => ({
      label,
      searchText: searchTextOf(question('a1', 'law', { label })),
    }));
    expect(findQuestions(listed, query, each => each.searchText).map(({ label }) => label)).toEqual(
      ['1.4', '1.40'],
    );
  },
);
