import { Component, type ReactNode } from 'react';
import { reportCrash } from '@helper/crashReports';
import { Screen } from './Screen';
import { LoadFailed } from './StateView';

/** Keeps a screen that throws, or whose code cannot be fetched, from taking the app down with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: Error) {
    reportCrash(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title="Fernhour">
        <LoadFailed what="this screen" onRetry={() => this.setState({ crashed: false })} />
      </Screen>
    );
  }
}
