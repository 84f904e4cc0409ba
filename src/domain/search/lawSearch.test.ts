import peoplesQueries from '../../../test/fixtures/lawQueries.json';
import bank from '../../assets/bank.json';
import { bindNumbers } from '../../utils/typeset';
import { cite, headingOf, referenceTo, subdivisionOf } from '../law/law';
import { idsOf } from '../lists';
import { excerptOf, runsOf } from './highlight';
import { createLawSearch } from './lawSearch';
import { readQuery } from './query';

function searchOver(provisions) {
  const withDocs = provisions.map(each => ({
    ...each,
    doc: bank.lawDocs.find(({ id }) => id === each.lawDocId),
  }));
  return createLawSearch(
    { ...bank, docs: bank.lawDocs, provisions: withDocs },
    'Как проходит проверка',
  );
}

const search = searchOver(bank.provisions);
const provisionsIn = ({ entries }) => entries.flatMap(({ item }) => item.provision ?? []);
const firstThree = query => idsOf([...search(query).entries, ...search(query).nearest].slice(0, 3));
const articlesFor = query => [
  ...new Set(
    provisionsIn(search(query)).map(
      ({ lawDocId, citation }) => `${lawDocId} ${headingOf(citation)}`,
    ),
  ),
];

test.each([
  ['Закон «Об оружии», ст. 24', 'fz-150 Статья 24'],
  ['ст. 13 ФЗ-150', 'fz-150 Статья 13'],
  ['статья 22 закона об оружии № 150-ФЗ', 'fz-150 Статья 22'],
  ['37 статья ук', 'uk Статья 37'],
  ['37-я статья УК РФ', 'uk Статья 37'],
  ['статья 37 Уголовного кодекса', 'uk Статья 37'],
  ['2 часть 24 статьи', 'fz-150 Статья 24'],
  ['п. 59 ПП 814', 'pp-814 Пункт 59'],
  ['пункт 59 постановления 814', 'pp-814 Пункт 59'],
  ['постановление Правительства РФ № 814, п. 77', 'pp-814 Пункт 77'],
  ['ч. 1 ст. 224 УК РФ', 'uk Статья 224'],
  ['ук 224 ч 2', 'uk Статья 224'],
  ['ч.2 ст.20.12 КоАП', 'koap Статья 20.12'],
  ['п. 3.2 ч. 20 ст. 13', 'fz-150 Статья 13'],
  ['59 пункт 814', 'pp-814 Пункт 59'],
  ['штраф за нарушение правил охоты', 'koap Статья 8.37'],
  ['1079 гк', 'gk-2 Статья 1079'],
])('%j leads with %s', (query, article) => {
  expect(articlesFor(query)[0]).toBe(article);
});

test('every provision is found by its shown citation, and first by its title', () => {
  const lost = bank.provisions.filter(provision => {
    const doc = bank.lawDocs.find(({ id }) => id === provision.lawDocId);
    const cited = search(bindNumbers(cite(referenceTo({ ...provision, doc }))));
    return (
      !idsOf(provisionsIn(cited)).includes(provision.id) ||
      firstThree(provision.title)[0] !== `provision-${provision.id}`
    );
  });
  expect(idsOf(lost)).toEqual([]);
});

test.each([
  ['хранение', /pp-814-59/],
  ['хранение оружия дома', /pp-814-59/],
  ['сейфы', /pp-814-59/],
  ['ношение', /pp-814-6[23]/],
  ['перевозка', /pp-814-77/],
  ['транспортировка', /pp-814-77/],
  ['продление разрешения', /renewal/],
  ['штрафов', /koap/],
  ['первая помощь', /document-mz-220n/],
  ['первой помощи', /document-mz-220n/],
  ['практическая часть экзамена', /^guide-/],
  ['горлышко', /^term-/],
  ['как проходит проверка', /^guide-/],
])('%j finds %s first', (query, id) => {
  expect(firstThree(query)[0]).toMatch(id);
});

test('the right rule is among the first three for 95% of the queries that people put', () => {
  const missed = Object.entries(peoplesQueries).filter(
    ([query, ids]) => !ids.some(id => firstThree(query).includes(`provision-${id}`)),
  );
  expect(missed.slice(Object.keys(peoplesQueries).length * 0.05)).toEqual([]);
});

test('when no rule has every word, the nearest are offered as such', () => {
  expect(search('сейф для мушкета').entries).toEqual([]);
  expect(firstThree('сейф для мушкета')[0]).toMatch(/pp-814-59/);
  expect(search('мушкет')).toMatchObject({ entries: [], nearest: [] });
});

test('a row shows where the words were found', () => {
  const words = readQuery('сейфы дома травмат');
  const text = 'Один два три четыре пять шесть: в запертом сейфе.';
  expect(excerptOf({ title: 'Оружие дома', text, keywords: ['ящик', 'травмат'] }, words)).toBe(
    'травмат · …пять шесть: в запертом сейфе.',
  );
  expect(runsOf('В сейфе, дома', words).filter(run => run.isMatch)).toMatchObject([
    { text: 'сейфе' },
    { text: 'дома' },
  ]);
});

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
  ['ст. 10 УК', []],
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
  ['ч. 2 ст. 224', 'ст. 224'],
])('%j narrows to a part of the article', (query, citation) => {
  const parts = searchOver(
    [citation, 'ст. 222, ч. 1', 'ст. 6, п. 12', 'ст. 21, ч. 2'].map(each => ({
      ...bank.provisions[0],
      citation: each,
    })),
  );
  expect(provisionsIn(parts(query)).map(each => each.citation)).toEqual([citation]);
});

test('words find summaries', () => {
  expect(articlesFor('СЕЙФ')).toContain('pp-814 Пункт 59');
  expect(articlesFor('самооборона')).toContain('fz-150 Статья 3');
});

test.each([
  ['ст. 6, п. 3', 'Статья 6', 'п. 3'],
  ['п. 12, 13', 'Пункты 12, 13', ''],
  ['ограничения охоты', 'Ограничения охоты', ''],
])('%j is headed %j', (citation, heading, subdivision) => {
  expect([headingOf(citation), subdivisionOf(citation)]).toEqual([heading, subdivision]);
});
