import type { ReactElement } from 'react';
import { LinkRow } from '../../components/ui/LinkRow';
import { useRuntime } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';

interface Props {
  subject: 'statistics' | 'mistakes';
  reset(): Promise<boolean>;
}

export function ResetRow({ subject, reset }: Props): ReactElement {
  const { t } = useTexts();
  const { overlay } = useRuntime();

  async function askAndReset(): Promise<void> {
    const choice = await overlay.ask({
      icon: 'delete',
      title: t(`settings.${subject}.title`),
      message: t(`settings.${subject}.message`),
      choices: { confirm: t('settings.reset'), dismiss: t('common.cancel') },
      isDestructive: true,
    });
    if (choice === 'confirm' && (await reset())) {
      overlay.toast(t(`settings.${subject}.done`));
    }
  }

  return (
    <LinkRow
      testID={`reset-${subject}`}
      icon={subject}
      label={t(`settings.${subject}.label`)}
      onPress={askAndReset}
    />
  );
}
