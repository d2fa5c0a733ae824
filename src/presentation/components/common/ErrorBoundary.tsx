import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '../../../domain/ports/devicePorts';
import { i18n } from '../../i18n/i18n';
import { clearQueryCache } from '../../store/queryCache';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface Props {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface State {
  hasCrashed: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    const { reportError } = this.props.crashReporter;
    reportError(error);
    // Damaged cached data would otherwise crash every retry and every start.
    clearQueryCache().catch(reportError);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title={i18n.t('crash.title')}
          body={i18n.t('crash.body')}
          action={{
            label: i18n.t('actions.retry'),
            onPress: () => this.setState({ hasCrashed: false }),
          }}
        />
      </Screen>
    );
  }
}
