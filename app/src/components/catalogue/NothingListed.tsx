import { refreshCatalogue, useCatalogue } from '@store/catalogue';
import { ScrollBody } from '../Screen';
import { LoadFailed, StateView } from '../StateView';
import type { IconName } from '../ui/icon';
import { CardsSkeleton } from './CardsSkeleton';

/** Stands in for a list whose catalogue is loading, failed to load or has none of `what`. */
export function NothingListed({ what, icon }: { what: string; icon: IconName }) {
  const status = useCatalogue((state) => state.status);
  return (
    <ScrollBody>
      {status === 'loading' && <CardsSkeleton />}
      {status === 'failed' && <LoadFailed what="the library" onRetry={refreshCatalogue} />}
      {status === 'ready' && (
        <StateView
          icon={icon}
          title={`No ${what} yet`}
          message="They appear here as soon as they are published."
        />
      )}
    </ScrollBody>
  );
}
