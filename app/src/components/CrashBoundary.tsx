import { Component, type ReactNode } from 'react';
import { reportCrash } from '@helper/crashReports';
import { Screen } from './Screen';
import { LoadFailed } from './StateView';

export function ScreenFailed({ onRetry }: { onRetry: () => void }) {
  return (
    <Screen title="Fernhour">
      <LoadFailed what="this screen" onRetry={onRetry} />
    </Screen>
  );
}

/** Keeps a screen that throws from taking the app down with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: Error) {
    reportCrash(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <ScreenFailed onRetry={() => this.setState({ crashed: false })} />;
  }
}
