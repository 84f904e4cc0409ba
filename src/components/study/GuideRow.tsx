import type { ReactNode } from 'react';
import { useGuide } from '../../hooks/queries/guide';
import { useStack } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';
import { LinkRow } from '../ui/LinkRow';

export function GuideRow(): ReactNode {
  const { t } = useTexts();
  const stack = useStack();
  return (
    Boolean(useGuide().data?.length) && (
      <LinkRow
        testID="open-guide"
        icon="guide"
        label={t('guide.title')}
        detail={t('guide.detail')}
        onPress={() => stack.navigate('Guide')}
      />
    )
  );
}
