import { Component, type ReactNode } from 'react';
import { useTexts } from '../../i18n/texts';
import type { CrashReporter } from '../../platform/crashReporter';
import { Failure } from './Failure';
import { Frame } from './Frame';

interface Props {
  reporter: CrashReporter;
  children: ReactNode;
}

interface State {
  hasCrashed: boolean;
}

function Crashed({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTexts();
  return (
    <Frame>
      <Failure
        title={t('failure.crashTitle')}
        message={t('failure.progressIsSafe')}
        onRetry={onRetry}
      />
    </Frame>
  );
}

/** Reports an error in rendering, and offers to draw the app afresh. */
export class CrashBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.reporter.report(error, 'render');
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <Crashed onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
