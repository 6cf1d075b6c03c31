import { useEffect, type FunctionComponent } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { ScreenFailed } from '@components/CrashBoundary';
import { Spinner } from '@components/ui/spinner';
import { reportCrash } from '@helper/crashReports';
import { firstScreenDrawn } from '@helper/firstScreen';

const loaders: (() => Promise<void>)[] = [];

/**
 * A screen whose code loads on first use. React.lazy would remember a failed load for good, and
 * hold its fallback for 300 ms even when the code is already there.
 */
export function lazyScreen<Code, Props extends object>(
  fetchCode: () => Promise<Code>,
  pick: (code: Code) => FunctionComponent<Props>,
): FunctionComponent<Props> {
  const useCode = create<{ Loaded?: FunctionComponent<Props>; failed?: boolean }>(() => ({}));

  async function load() {
    if (useCode.getState().Loaded) return;
    useCode.setState({ failed: false });
    try {
      useCode.setState({ Loaded: pick(await fetchCode()) });
    } catch (error) {
      reportCrash(error);
      useCode.setState({ failed: true });
    }
  }
  loaders.push(load);

  return function LazyScreen(props) {
    const { Loaded, failed } = useCode();
    useEffect(() => void load(), []);
    if (Loaded) return <Loaded {...props} />;
    if (failed) return <ScreenFailed onRetry={load} />;
    return (
      <View className="flex-1 items-center justify-center">
        <Spinner size="large" />
      </View>
    );
  };
}

const idle = () =>
  new Promise((resolve) => (globalThis.requestIdleCallback ?? setTimeout)(resolve));

/** Fetches every screen in idle time, so that the website opens them at once, and offline too. */
export async function preloadScreens(): Promise<void> {
  await firstScreenDrawn;
  for (const load of loaders) await idle().then(load);
}
