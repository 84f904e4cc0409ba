import type { ReactElement } from 'react';
import { Failure } from '../../components/layout/Failure';
import { Frame } from '../../components/layout/Frame';
import { Scroll } from '../../components/layout/Scroll';
import { Logo } from '../../components/ui/Logo';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Spinner } from '../../components/ui/Spinner';
import { Text } from '../../components/ui/Text';
import { NewerDatabaseError } from '../../db/open';
import { useLauncher } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import type { Launch } from '../../store/launcher';
import { layout } from '../../theme/layout';
import { Repaired } from './Repaired';

function Working({ label, share }: { label: string; share?: number }): ReactElement {
  return (
    <Scroll>
      <Logo />
      {share !== undefined && (
        <ProgressBar label={label} share={share} color="selected" track="line" />
      )}
      <Text variant="small" color="muted" style={layout.centredText}>
        {label}
      </Text>
      {share === undefined && <Spinner />}
    </Scroll>
  );
}

function LaunchState({ launch }: { launch: Launch }): ReactElement {
  const { t } = useTexts();
  const { open } = useLauncher();
  switch (launch.kind) {
    case 'installing':
      return <Working label={t('launch.installing')} share={launch.share} />;
    case 'repairing':
      return <Working label={t('repair.working')} />;
    case 'repaired':
      return <Repaired report={launch.report} onContinue={open} />;
    case 'failed': {
      const kind = launch.cause instanceof NewerDatabaseError ? 'newer' : 'launch';
      return (
        <Failure
          title={t(`failure.${kind}Title`)}
          message={t(`failure.${kind}Message`)}
          cause={launch.cause}
          onRetry={open}
        />
      );
    }
    default:
      return <Spinner />;
  }
}

export function LaunchScreen({ launch }: { launch: Launch }): ReactElement {
  return (
    <Frame>
      <LaunchState launch={launch} />
    </Frame>
  );
}
