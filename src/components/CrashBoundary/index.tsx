import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import type { CrashReporter } from '../../services/crashReporter';
import { Failure } from '../Failure';
import { Frame } from '../Screen/Frame';

interface Props {
  reporter: CrashReporter;
  children: ReactNode;
}

interface State {
  hasCrashed: boolean;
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
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <Frame>
        <Translation>
          {t => (
            <Failure
              title={t('failure.crashTitle')}
              message={t('failure.progressIsSafe')}
              onRetry={() => this.setState({ hasCrashed: false })}
            />
          )}
        </Translation>
      </Frame>
    );
  }
}
