import bank from '../../assets/bank.json';
import { headingOf, subdivisionOf } from '../law/law';
import { createLawSearch } from './lawSearch';

const search = createLawSearch({
  docs: bank.lawDocs,
  provisions: bank.provisions.map(each => ({
    ...each,
    doc: bank.lawDocs.find(({ id }) => id === each.lawDocId),
  })),
});

const articlesFor = query => [
  ...new Set(
    search(query).provisions.map(({ lawDocId, citation }) => `${lawDocId} ${headingOf(citation)}`),
  ),
];

test.each(['ст 24', 'ст.24', 'ст24', 'статья 24', 'ст.24 закона об оружии', ' СТАТЬИ\u00a024. '])(
  '%j finds that article',
  query => {
    expect(articlesFor(query)).toEqual(['fz-150 Статья 24', 'fz-150 Статья 24.1']);
  },
);

test.each([
  ['п.77', ['pp-814 Пункт 77']],
  ['пункт 77', ['pp-814 Пункт 77']],
  ['ст 1', ['fz-150 Статья 1']],
  ['ст 37 ук рф', ['uk Статья 37']],
  ['ст. 106', ['gk-2 Статья 1066', 'gk-2 Статья 1067']],
  ['ст 999', []],
])('%j finds %j', (query, articles) => {
  expect(articlesFor(query)).toEqual(articles);
});

test('a bare number puts its article first', () => {
  expect(articlesFor('20.8')[0]).toBe('koap Статья 20.8');
  expect(articlesFor('20,8')[0]).toBe('koap Статья 20.8');
  expect(articlesFor('24')[0]).toBe('fz-150 Статья 24');
});

test.each([
  ['ч.6 ст.222', 'ст. 222, ч. 2, 5–7'],
  ['ст.6,п.3', 'ст. 6, п. 3'],
  ['ст21ч3', 'ст. 21, ч. 1 и 3'],
])('%j narrows to a part of the article', (query, citation) => {
  const parts = createLawSearch({
    docs: [],
    provisions: [citation, 'ст. 222, ч. 1', 'ст. 6, п. 12', 'ст. 21, ч. 2'].map(each => ({
      ...bank.provisions[0],
      citation: each,
      doc: bank.lawDocs[0],
    })),
  });
  expect(parts(query).provisions.map(each => each.citation)).toEqual([citation]);
});

test('words find summaries, and a document that has none', () => {
  expect(articlesFor('СЕЙФ')).toContain('pp-814 Пункт 59');
  expect(articlesFor('самооборона')).toContain('fz-150 Статья 3');
  expect(search('первой помощи').docs.map(({ id }) => id)).toEqual(['mz-220n']);
});

test.each([
  ['ст. 6, п. 3', 'Статья 6', 'п. 3'],
  ['п. 12, 13', 'Пункты 12, 13', ''],
  ['ограничения охоты', 'Ограничения охоты', ''],
])('%j is headed %j', (citation, heading, subdivision) => {
  expect([headingOf(citation), subdivisionOf(citation)]).toEqual([heading, subdivision]);
});
