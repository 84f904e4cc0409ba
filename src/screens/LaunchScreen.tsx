import type { ReactElement, ReactNode } from 'react';
import { Failure } from '../components/layout/Failure';
import { Frame } from '../components/layout/Frame';
import { Scroll } from '../components/layout/Scroll';
import { Logo } from '../components/ui/Logo';
import { ProgressBar } from '../components/ui/ProgressBar';
import { Spinner } from '../components/ui/Spinner';
import { Text } from '../components/ui/Text';
import type { Launch } from '../hooks/useLaunch';
import { useTexts } from '../i18n/texts';
import { layout } from '../theme/layout';

interface Props {
  launch: Launch;
  onRetry(): void;
}

export function LaunchScreen({ launch, onRetry }: Props): ReactElement {
  const { t } = useTexts();

  function renderContent(): ReactNode {
    switch (launch.kind) {
      case 'installing':
        return (
          <Scroll>
            <Logo />
            <ProgressBar
              label={t('launch.installing')}
              share={launch.share}
              color="selected"
              track="line"
            />
            <Text variant="small" color="muted" style={layout.centredText}>
              {t('launch.installing')}
            </Text>
          </Scroll>
        );
      case 'failed':
        return (
          <Failure
            title={t('failure.launchTitle')}
            message={t('failure.launchMessage')}
            onRetry={onRetry}
          />
        );
      case 'needsNewerApp':
        return (
          <Failure
            title={t('failure.newerTitle')}
            message={t('failure.newerMessage')}
            onRetry={onRetry}
          />
        );
      default:
        return <Spinner />;
    }
  }

  return <Frame>{renderContent()}</Frame>;
}
