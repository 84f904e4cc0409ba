import type { ReactElement, ReactNode } from 'react';
import { Failure } from '../components/Failure';
import { Spinner } from '../components/Loaded/Spinner';
import { Logo } from '../components/Logo';
import { ProgressBar } from '../components/ProgressBar';
import { Frame } from '../components/Screen/Frame';
import { Scroll } from '../components/Screen/Scroll';
import { Text } from '../components/Text';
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
