import '../global.css';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '@components/ui/toast';
import { Navigation } from '@navigation/Navigation';
import type { Services } from '@services/index';
import { launch } from './launch';

export function App({ services, children }: { services: Services; children?: ReactNode }) {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void launch(services).then(() => setReady(true));
  }, [services]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      {ready && <Navigation />}
      {children}
      <Toasts />
    </SafeAreaProvider>
  );
}
