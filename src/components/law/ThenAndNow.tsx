import type { ReactElement } from 'react';
import type { LawChange } from '../../domain/bank/schema';
import { useTexts } from '../../i18n/texts';
import { Aside } from '../ui/Aside';
import { Tag } from '../ui/Tag';

export function ThenAndNow({ change }: { change: LawChange }): ReactElement {
  const { t } = useTexts();
  return (
    <>
      <Tag kind="highlight">{t('law.since', { date: change.since })}</Tag>
      <Aside label={t('law.before')}>{change.before}</Aside>
      <Aside label={t('law.now')} isRight>
        {change.now}
      </Aside>
    </>
  );
}
