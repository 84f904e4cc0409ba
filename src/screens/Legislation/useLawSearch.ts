import type { LawLibrary } from '../../domain/law/law';
import { createLawSearch, type LawSearch } from '../../domain/search/lawSearch';
import { useTexts } from '../../i18n/texts';

/** Its first call builds the index. The bank is Russian, so the guide goes by its Russian name. */
export function useLawSearch(library: LawLibrary): LawSearch {
  const { t } = useTexts();
  return createLawSearch(library, t('guide.title', { lng: 'ru' }));
}
