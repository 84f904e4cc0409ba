import { Document, type Scalar, type YAMLMap } from 'yaml';
import type { Question } from '../../src/domain/bank/schema';
import { rightTextOf } from '../../src/domain/bank/wording';
import { type Ticket } from './list';
import type { MatchedItem } from './matching/matchItems';
import { optionsAsSource, yamlText } from './yamlText';

const INSTRUCTIONS = [
  'Check each "match" against the comment beside it, and delete each "flag" that you have settled.',
  'Where the right answers truly differ, add "answer: changed" and an explanation if the list is',
  'right, or "answer: former" if it lags behind the law.',
  'Give an item with no match either a match, or a topic and an explanation.',
  'Then: npm run bank:import -- --apply THIS_FILE. docs/importing.md has the details.',
];

export interface FlaggedTicket extends Ticket {
  flag?: string;
}

function asComment(lines: string[]): string {
  return lines.join('\n').replace(/^/gm, ' ');
}

function describe(question: Question, name: string): string[] {
  return [
    `${name}: ${question.text}`,
    `  right: ${rightTextOf(question)}`,
    ...(question.formerAnswer ? [`  before the law changed: ${question.formerAnswer}`] : []),
  ];
}

function nodeOf(item: MatchedItem, document: Document): YAMLMap {
  const { number, text, flags, match, runnerUp } = item;
  const node = document.createNode({
    number,
    text,
    options: optionsAsSource(item),
    match: match?.id ?? null,
    ...(match ? {} : { topic: null, explanation: null }),
    flag: flags.join(' ') || undefined,
  }) as YAMLMap;
  const isSettled = match && flags.length === 0;
  (node.get('match', true) as Scalar).comment = asComment([
    ...(match ? describe(match, 'Ours') : []),
    ...(runnerUp && !isSettled ? describe(runnerUp, `Or ${runnerUp.id}`) : []),
  ]);
  return node;
}

export function draftText(items: MatchedItem[], tickets: FlaggedTicket[]): string {
  const document = new Document({});
  document.commentBefore = asComment(INSTRUCTIONS);
  const nodes = items.map(item => nodeOf(item, document));
  nodes.slice(1).forEach(node => (node.spaceBefore = true));
  document.set('items', document.createNode(nodes));
  if (tickets.length > 0) {
    document.set('tickets', document.createNode(tickets));
  }
  return yamlText(document);
}
