import { fold } from '../../src/domain/search/words';

// It errs towards finding one, which only costs the question its shuffle.
const REFERENCES_TO_OPTIONS = [
  /(выше|ниже) ?(перечисл|указан|назван|привед|излож)|(перечисл|указан|назван|привед)\S* (выше|ниже)/,
  /(^| )(вс[ео]\S*|об[ае]|обо?[ие]\S{1,2}|люб\S+|ни \S+( \S+)?|нич\S+)( из)? (перечисл|указан|назван|привед)/,
  /(^| )(вариант|ответ)(ы|а|е|ов|ах)?($|[ ,])|предыдущ\S+ (пункт|случа)/,
  /(^| )(оба|обе|обоих|обеих)($| верн| правильн| случа)|(^| )то же|то(м|го)?,? н?и (в )?друго/,
  /(пункт\S*|п\.) ?[1-6](,| и) [1-6](?! ст| ч)|(^|верны )[1-6] и [1-6]$|перв\S+,? и (во )?втор/,
  /в (пункте|п\.) ?[1-6]($|,)/,
];

/** Whether the options refer to each other. */
export function needFixedOrder(options: string[]): boolean {
  return options.some(option => REFERENCES_TO_OPTIONS.some(pattern => pattern.test(fold(option))));
}
