import { openSection } from '@navigation/navigate';
import { refreshCatalogue, useCatalogue } from '@store/catalogue';
import { useEffect, useState } from 'react';
import { Screen, ScrollBody } from '../Screen';
import { LoadFailed, StateView } from '../StateView';
import { Button } from '../ui/button';
import { Bone, Skeleton } from '../ui/skeleton';

/** The page for an id that the catalogue does not hold, or not yet. */
export function NotListed({ title }: { title: 'Session' | 'Recipe' }) {
  const status = useCatalogue((state) => state.status);
  const [checked, setChecked] = useState(false);
  const what = title.toLowerCase();

  // A link can be newer than the cached catalogue.
  useEffect(() => void refreshCatalogue().then(() => setChecked(true)), []);

  return (
    <Screen title={title}>
      <ScrollBody>
        {!checked || status === 'loading' ? (
          <Skeleton className="max-w-lg gap-4">
            <Bone className="h-56 rounded-2xl" />
            <Bone className="h-8 w-3/5" />
            <Bone className="h-4 w-2/5" />
            <Bone className="h-13 rounded-full" />
          </Skeleton>
        ) : status === 'failed' ? (
          <LoadFailed what={`this ${what}`} onRetry={refreshCatalogue} />
        ) : (
          <StateView
            icon="eye-off-outline"
            title={`This ${what} isn't available`}
            message="It may have left the library, or the link may be mistyped.">
            <Button
              label="Search the library"
              icon="search"
              onPress={() => openSection('Search')}
            />
          </StateView>
        )}
      </ScrollBody>
    </Screen>
  );
}
