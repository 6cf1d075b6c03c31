import { RowsSkeleton } from '@components/catalogue/RowsSkeleton';
import { Screen, ScrollBody } from '@components/Screen';
import { LoadFailed } from '@components/StateView';
import { refreshCatalogue, useCatalogue } from '@store/catalogue';
import { Plan } from './Plan';

export function RoutineScreen() {
  const status = useCatalogue((state) => state.status);
  return (
    <Screen title="Your routine" measure="reading">
      {status === 'ready' ? (
        <Plan />
      ) : (
        <ScrollBody measure="reading">
          {status === 'loading' ? (
            <RowsSkeleton />
          ) : (
            <LoadFailed what="the library" onRetry={refreshCatalogue} />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
