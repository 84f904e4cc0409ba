import { useTexts } from '../i18n/texts';

/** Such as "48 s", "1 min 48 s" or "20 minutes". */
export function useDuration(totalSeconds: number): string {
  const { t } = useTexts();
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = Math.floor(totalSeconds % 60);
  if (minutes === 0) {
    return t('common.seconds', { seconds });
  }
  return seconds === 0
    ? t('common.minutes', { count: minutes })
    : t('common.minutesAndSeconds', { minutes, seconds });
}
