// What an item of the draft writes into a question's source.
import { fold } from '../../../src/domain/search/words';
import { areAlike } from '../../characters';
import type { ReleaseQuestion } from '../../releasing/releaseRules';
import { isSameWording, rightOf, type Wording } from '../list';
import { keysAnotherOption, seemsToDisagree } from '../matching/answers';
import { optionsAsSource } from '../yamlText';
import type { ReadyItem } from './readDraft';
import type { Fields } from './sourceFile';

// It errs towards finding one, which only costs the question its shuffle.
const REFERENCES_TO_OPTIONS = [
  /(выше|ниже) ?(перечисл|указан|назван|привед|излож)|(перечисл|указан|назван|привед)\S* (выше|ниже)/,
  /(^| )(вс[ео]\S*|об[ае]|обо?[ие]\S{1,2}|люб\S+|ни \S+( \S+)?|нич\S+)( из)? (перечисл|указан|назван|привед)/,
  /(^| )(вариант|ответ)(ы|а|е|ов|ах)?($|[ ,])|предыдущ\S+ (пункт|случа)/,
  /(^| )(оба|обе|обоих|обеих)($| верн| правильн| случа)|(^| )то же|то(м|го)?,? н?и (в )?друго/,
  /(пункт\S*|п\.) ?[1-6](,| и) [1-6](?! ст| ч)|(^|верны )[1-6] и [1-6]$|перв\S+,? и (во )?втор/,
  /в (пункте|п\.) ?[1-6]($|,)/,
];

function refersToOptions({ options }: Wording): boolean {
  return options.some(option => REFERENCES_TO_OPTIONS.some(pattern => pattern.test(fold(option))));
}

function ifOther<Value>(value: Value, present: unknown): Value | undefined {
  return value === present ? undefined : value;
}

function wordingFields(item: Wording): Fields {
  return {
    text: item.text,
    options: optionsAsSource(item),
    fixedOrder: refersToOptions(item) || undefined,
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
  const replaced = examWording ?? question;
  const formerAnswer = question.formerAnswer ?? (item.answer === 'former' ? rightOf(item) : null);
  // Whoever has learned that exams expect the one answer has to meet the other afresh.
  const isRevised =
    formerAnswer !== question.formerAnswer ||
    (formerAnswer && seemsToDisagree(item, [replaced])) ||
    (examWording && keysAnotherOption(item, examWording));
  const isReworded = !isRevised && examWording && !areAlike(rightOf(replaced), rightOf(item));
  return {
    formerAnswer: ifOther(formerAnswer, question.formerAnswer),
    examWording: wordingFields(item),
    revision: isRevised ? question.revision + 1 : undefined,
    rewordedFrom: isReworded ? [...rewordedFrom, rightOf(replaced)] : undefined,
  };
}

function isApplied(item: ReadyItem, question: ReleaseQuestion): boolean {
  const isAnswerNoted = {
    same: true,
    former: question.formerAnswer !== null,
    changed: question.revision > 0 && question.explanation === item.explanation,
  }[item.answer ?? 'same'];
  return isAnswerNoted && isSameWording(item, question.examWording ?? question);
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
