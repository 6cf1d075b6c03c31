import type { ReactNode } from 'react';
import { messageOf } from '../api/client';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

function Skeleton() {
  return (
    <Card>
      <div role="status" aria-label="Loading" className="space-y-5 motion-safe:animate-pulse">
        {['w-2/5', 'w-3/5', 'w-1/3', 'w-1/2', 'w-2/3'].map((width) => (
          <div key={width} className="flex items-center gap-3">
            <div className="size-11 rounded-md bg-raised" />
            <div className="grow space-y-2">
              <div className={`h-3.5 rounded-sm bg-raised ${width}`} />
              <div className="h-3 w-1/5 rounded-sm bg-raised" />
            </div>
          </div>
        ))}
      </div>
    </Card>
  );
}

/** A query's data, or its loading or failed state. A failed refresh keeps what was loaded. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  const retry = (
    <Button icon="refresh" onPress={() => refetch()}>
      Retry
    </Button>
  );
  if (data !== undefined) {
    return (
      <>
        {Boolean(error) && (
          <Notice tone="warning" title="This may be out of date" actions={retry}>
            {messageOf(error)}
          </Notice>
        )}
        {children(data)}
      </>
    );
  }
  if (!error) return <Skeleton />;
  return (
    <Card>
      <EmptyState icon="cloudOffline" title="Couldn’t load this" actions={retry}>
        {messageOf(error)}
      </EmptyState>
    </Card>
  );
}
