import { fold, stem, wordsOf } from './words';

/** A shorter stem is found in too many unrelated words: «бо» of «бой» in «более». */
const STEM_ANYWHERE = 5;
const STEM_AT_START = 4;

const SHORT_ENDING = 'ь?(?:[аеиоуыюяй]{1,2}(?:[вмх]|ми|го|му|т[ье]?|л[аио]?)?)?(?![а-я])';
const WORD_START = '(?:^|[^а-я\\d])';

/** The vowel that comes and goes: «курок» and «курка», «день» and «дня». */
const FLEETING_VOWEL = /^(.+?)[оеьй]?([кцнл])[аеия]?$/;

/** What only dresses a number: «вопрос № 1.47», «37-я». */
const AROUND_NUMBER = /вопрос[\s№]*(\d)|(\d)-(?:[аое]?[яйе]|го)(?![а-я])/gi;

export interface QueryWord {
  typed: string;
  stem: string;
  /** Finds the word in folded text, in any inflection or as a part of another. */
  pattern: RegExp;
  /** The same, but only at a word's start: «роха» is in «пороха», and is not what that is about. */
  atStart: RegExp;
}

function patternsOf(typed: string, wordStem: string): Pick<QueryWord, 'pattern' | 'atStart'> {
  const anywhere = [typed.replace(/[^a-zа-я\d ]/g, '\\$&')];
  const starts: string[] = [];
  if (/^[а-я]{3}/.test(typed)) {
    starts.push(wordStem.replace(FLEETING_VOWEL, '$1[оеьй]?$2') + SHORT_ENDING);
    if (wordStem.length >= STEM_AT_START) {
      (wordStem.length < STEM_ANYWHERE ? starts : anywhere).push(wordStem);
    }
  }
  return {
    pattern: new RegExp([...anywhere, ...starts.map(start => WORD_START + start)].join('|')),
    atStart: new RegExp(`${WORD_START}(?:${[...anywhere, ...starts].join('|')})`),
  };
}

/** The one reading of a query that both searches share. Signs count only where it has no word. */
export function readQuery(query: string): QueryWord[] {
  const words = wordsOf(query.replace(AROUND_NUMBER, '$1$2'));
  return (words.length > 0 ? words : fold(query).split(' ').filter(Boolean)).map(typed => {
    const wordStem = stem(typed);
    return { typed, stem: wordStem, ...patternsOf(typed, wordStem) };
  });
}
