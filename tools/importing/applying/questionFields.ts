// What an item of the draft writes into a question's source.
import type { Wording } from '../../../src/domain/bank/schema';
import { rightTextOf, wordingOf } from '../../../src/domain/bank/wording';
import { areAlike } from '../../characters';
import type { ReleaseQuestion } from '../../releasing/releaseRules';
import { isSameWording } from '../list';
import { keysAnotherOption, seemsToDisagree } from '../matching/answers';
import { optionsAsSource } from '../yamlText';
import type { ReadyItem } from './readDraft';
import type { Fields } from './sourceFile';

function ifOther<Value>(value: Value, present: unknown): Value | undefined {
  return value === present ? undefined : value;
}

function wordingFields(item: Wording): Fields {
  return {
    text: item.text,
    options: optionsAsSource(item),
    fixedOrder: item.fixedOrder || undefined,
    imported: true,
  };
}

/** Our plain wording would contradict a changed answer, so the item takes its place too. */
function changedAnswerFields(item: ReadyItem, question: ReleaseQuestion): Fields {
  return {
    ...wordingFields(item),
    formerAnswer: null,
    examWording: wordingFields(item),
    revision: question.revision + 1,
  };
}

function examWordingFields(item: ReadyItem, question: ReleaseQuestion): Fields {
  const { examWording, rewordedFrom = [] } = question;
  const replaced = wordingOf(question, 'exam');
  const formerAnswer =
    question.formerAnswer ?? (item.answer === 'former' ? rightTextOf(item) : null);
  // Whoever has learned that exams expect the one answer has to meet the other afresh.
  const isRevised =
    formerAnswer !== question.formerAnswer ||
    (formerAnswer && seemsToDisagree(item, [replaced])) ||
    (examWording && keysAnotherOption(item, examWording));
  const isReworded =
    !isRevised && examWording && !areAlike(rightTextOf(replaced), rightTextOf(item));
  return {
    formerAnswer: ifOther(formerAnswer, question.formerAnswer),
    examWording: wordingFields(item),
    revision: isRevised ? question.revision + 1 : undefined,
    rewordedFrom: isReworded ? [...rewordedFrom, rightTextOf(replaced)] : undefined,
  };
}

function isApplied(item: ReadyItem, question: ReleaseQuestion): boolean {
  const isAnswerNoted = {
    same: true,
    former: question.formerAnswer !== null,
    changed: question.revision > 0 && question.explanation === item.explanation,
  }[item.answer ?? 'same'];
  return isAnswerNoted && isSameWording(item, wordingOf(question, 'exam'));
}

export function fieldsOfNew(item: ReadyItem): Fields {
  return { ...wordingFields(item), explanation: item.explanation, provision: item.provision };
}

/** All are undefined when the question already holds the item. */
export function fieldsOfMatch(item: ReadyItem, question: ReleaseQuestion): Fields {
  const { explanation, provision, answer } = item;
  const wordings =
    answer === 'changed' ? changedAnswerFields(item, question) : examWordingFields(item, question);
  return {
    explanation: ifOther(explanation, question.explanation),
    provision: ifOther(provision, question.provisionId),
    ...(isApplied(item, question) ? {} : wordings),
  };
}
