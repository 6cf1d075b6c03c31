import type { ReactNode } from 'react';
import { RowsSkeleton } from '@components/catalogue/RowsSkeleton';
import { ScrollBody } from '@components/Screen';
import { LoadFailed } from '@components/StateView';
import type { Measure } from '@constants/layout';
import { refreshCatalogue, useCatalogue } from '@store/catalogue';
import { refreshLibrary, useLibrary } from '@store/library';

interface WhenLoadedProps {
  /** Completes "Couldn't load …". */
  what: string;
  measure?: Measure;
  skeleton?: ReactNode;
  children: ReactNode;
}

const retry = () => Promise.all([refreshCatalogue(), refreshLibrary()]);

/** Shows its children once the member's library and the catalogue are both at hand. */
export function WhenLoaded({
  what,
  measure,
  skeleton = <RowsSkeleton />,
  children,
}: WhenLoadedProps) {
  const statuses = [useLibrary(({ status }) => status), useCatalogue(({ status }) => status)];
  if (statuses.every((status) => status === 'ready')) return children;
  return (
    <ScrollBody measure={measure}>
      {statuses.includes('failed') ? <LoadFailed what={what} onRetry={retry} /> : skeleton}
    </ScrollBody>
  );
}
