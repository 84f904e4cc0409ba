import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PNG } from 'pngjs';
import { BUNDLED_BANK } from '../../tools/bankFile';
import { compileBank } from '../../tools/sources/compileBank';
import { startScript } from './script';

export const BUILT = `../${BUNDLED_BANK}`;
export const TOPIC = 'topics/01-use.yaml';
export const ARTICLE = 'law/act/24.yaml';
export const PICTURE = PNG.sync.write(new PNG({ width: 8, height: 8 }));

export const provision = id => `- id: ${id}
  citation: ст. 24
  title: Кому сообщить
  summary: |-
    Сообщите:
    • в полицию.
`;

export const SOURCES = {
  'bank.yaml': `id: sample
version: 1
publishedAt: 2027-01-07
examQuestionCount: 1
examMaxErrors: 0
examTimeLimitSec: 60
categories:
  - id: rifled
    title: Нарезное оружие
`,
  [TOPIC]: `title: Применение
questions:
  - id: report
    label: 1.10
    text: Когда сообщить?
    options:
      - wrong: За неделю
      - right: За сутки
    explanation: >-
      Сообщают сразу,
      а сутки —
      крайний срок.
    provision: act-24
  - id: aim
    text: Что на рисунке?
    image: sight
    options:
      - right: Прицел
      - wrong: Приклад
    explanation: Это прицел.
    revision: 2
`,
  'topics/02-rifled.yaml': `title: Нарезное
category: rifled
questions:
  - id: bore
    text: Какой это ствол?
    options:
      - right: Нарезной
      - wrong: Гладкий
    explanation: Он закручивает пулю.
`,
  'law/documents.yaml': `- id: act
  title: Закон
  description: Главный закон.
  url: https://law.example/act
`,
  [ARTICLE]: provision('act-24'),
  'images/sight.png': PICTURE,
};

export let root;
export const read = name => readFileSync(path.join(root, name), 'utf8');
export const edit = (name, from, to) => write(name, read(name).replace(from, to));

export function write(name, content) {
  mkdirSync(path.dirname(path.join(root, name)), { recursive: true });
  writeFileSync(path.join(root, name), content);
}

export function problems() {
  try {
    compileBank(root);
    return [];
  } catch (error) {
    return error.message.replaceAll(`  ${root}/`, '').split('\n').slice(1);
  }
}

/** Gives each test a fresh copy of the sources, as the content/ of a temporary project. */
export function withSampleSources() {
  beforeEach(() => {
    root = path.join(mkdtempSync(path.join(tmpdir(), 'desyatka-')), 'content');
    Object.entries(SOURCES).forEach(([name, content]) => write(name, content));
    mkdirSync(path.dirname(path.join(root, BUILT)), { recursive: true });
  });
  afterEach(() => rmSync(path.dirname(root), { recursive: true }));
}

export function build(flags = [], env = {}) {
  const args = ['--sources', root, '--out', path.join(root, BUILT), ...flags];
  return startScript('tools/build.ts', args, env).result;
}
