import { ticketPool } from '../../../src/domain/bank/consistency';
import type { Bank, Question } from '../../../src/domain/bank/schema';
import { rightTextOf, wordingOf } from '../../../src/domain/bank/wording';
import { areAlike } from '../../characters';
import { type Item } from '../list';
import { seemsToDisagree, wordingsOfToday } from './answers';
import { rankerOf, type Candidate } from './ranking';

const LEAST_SCORE = 0.1;
const SURE_SCORE = 0.27;
/** Of the item's best score, what a match needs, and of the match's, what makes a rival. */
const MATCH_SHARE = 0.5;
const RIVAL_SHARE = 0.8;
/** A list is less likely to hold a question that our exams do not ask. */
const EXTRA_WEIGHT = 0.8;

export interface MatchedItem extends Item {
  match?: Question;
  /** The likeliest question besides the match. */
  runnerUp?: Question;
}

/** A question has one exam wording, so it goes to one item: the likeliest pairs choose first. */
function pairOff(rankings: Candidate[][]): Map<number, Candidate> {
  const pairs = rankings.flatMap((ranking, index) => {
    const least = Math.max(LEAST_SCORE, (ranking[0]?.score ?? 0) * MATCH_SHARE);
    return ranking.filter(({ score }) => score >= least).map(each => ({ ...each, index }));
  });
  const matches = new Map<number, Candidate>();
  const taken = new Set<Question>();
  for (const pair of pairs.sort((a, b) => b.score - a.score)) {
    if (!matches.has(pair.index) && !taken.has(pair.question)) {
      matches.set(pair.index, pair);
      taken.add(pair.question);
    }
  }
  return matches;
}

function doubtsAboutAnswer(item: Item, question: Question): (string | false)[] {
  const asked = wordingOf(question, 'exam');
  return [
    item.correctIndex >= 0 &&
      seemsToDisagree(item, wordingsOfToday(question)) &&
      'The right answers seem to disagree.',
    areAlike(item.text, asked.text) &&
      !areAlike(rightTextOf(item), rightTextOf(asked)) &&
      `Its right option used to read «${rightTextOf(asked)}».`,
    question.formerAnswer !== null && 'The law has changed this answer: see which the list keys.',
  ];
}

function doubtAboutMatch({ score }: Candidate, rival?: Candidate): string | false {
  if (rival && rival.score >= score * RIVAL_SHARE) {
    return `The match is doubtful: ${rival.question.id} fits about as well.`;
  }
  return score < SURE_SCORE && 'The match is doubtful: the two have few words in common.';
}

/** Goes by the text alone, since a list's numbering need not be ours. */
export function matchItems(items: Item[], bank: Bank): MatchedItem[] {
  const askedInExams = new Set(ticketPool(bank));
  const weightOf = (question: Question): number => (askedInExams.has(question) ? 1 : EXTRA_WEIGHT);
  const rankings = items.map(rankerOf(bank.questions, weightOf));
  const matches = pairOff(rankings);
  return items.map((item, index) => {
    const match = matches.get(index);
    const rival = rankings[index]?.find(({ question }) => question !== match?.question);
    const doubts =
      match && match.score < 1
        ? [
            ...doubtsAboutAnswer(item, match.question),
            doubtAboutMatch(match, rival),
            !askedInExams.has(match.question) &&
              'Exams never ask the match. For them to ask this item, make it a new question.',
          ].filter(doubt => doubt !== false)
        : [];
    return {
      ...item,
      flags: [...item.flags, ...doubts],
      match: match?.question,
      runnerUp: rival?.question,
    };
  });
}
