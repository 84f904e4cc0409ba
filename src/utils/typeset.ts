const NO_BREAK_SPACE = '\u00a0';
const SOFT_HYPHEN = '\u00ad';

const BEFORE_NUMBER = /((?:^|[^а-яё])(?:ст|ч|пп?|подп|абз|ред)\.|№) (?=[\d«])/gi;
const AFTER_NUMBER =
  /(\d) (?=\d{3}(?!\d)|[%₽°]|(?:Дж|[мск]?м|к?гс?|с|лет|мин|шт)(?![а-яё])|год|месяц|недел|дн[ея]|день|сут[ко]|час(?!т)|минут|секунд|метр|руб|тыс|патрон|единиц)/g;

const VOWEL = '[аеёиоуыэюя]';
const CONSONANT = '[бвгджзклмнпрстфхцчшщ]';
/** A syllable ends before the last consonant that leads to the next vowel, or before «ст». */
const SYLLABLE_END = new RegExp(
  `([а-яё]${VOWEL}[^аеёиоуыэюя]*?)(?=(?:ст[вр]?|${CONSONANT})${VOWEL})`,
  'gi',
);

/** Keeps «25 Дж» and «ст. 13» each on one line. */
export function bindNumbers(text: string): string {
  return /\d/.test(text)
    ? text
        .replace(BEFORE_NUMBER, `$1${NO_BREAK_SPACE}`)
        .replace(AFTER_NUMBER, `$1${NO_BREAK_SPACE}`)
    : text;
}

/** Lets a Russian word with more letters than a line holds break by syllables, with a hyphen. */
export function hyphenate(text: string, lineLetters: number): string {
  return text.replace(/[а-яё]{8,}/gi, word =>
    word.length > lineLetters ? word.replace(SYLLABLE_END, `$1${SOFT_HYPHEN}`) : word,
  );
}
