import moment from 'moment';
import 'moment/locale/ru';
import { chooseLanguage } from './language';

/** A release build crashes on a locale that was not imported, so moment gets exactly ru or en. */
export function formatDate(isoDate: string, language: string | undefined): string {
  return moment(isoDate).locale(chooseLanguage(language)).format('D MMMM YYYY');
}
