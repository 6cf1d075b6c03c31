import type { ReactNode } from 'react';
import { LoadFailed, StateView } from '@components/StateView';
import { Bone, Skeleton } from '@components/ui/skeleton';

interface RecipeWithheldProps {
  why: 'loading' | 'locked' | 'failed';
  onRetry: () => void;
  /** The way to unlock it, on a screen that offers no other. */
  children?: ReactNode;
}

/** Stands in for ingredients and steps that cannot be shown. */
export function RecipeWithheld({ why, onRetry, children }: RecipeWithheldProps) {
  if (why === 'failed') return <LoadFailed what="this recipe" onRetry={onRetry} />;
  if (why === 'locked') {
    return (
      <StateView
        icon="lock-closed"
        title="This recipe is for subscribers"
        message="Subscribe to see its ingredients and steps, and all the rest of the library.">
        {children}
      </StateView>
    );
  }
  return (
    <Skeleton className="gap-5 rounded-xl bg-card p-5">
      {['w-2/5', 'w-4/5', 'w-3/5', 'w-2/3', 'w-1/2'].map((width) => (
        <Bone key={width} className={`h-5 ${width}`} />
      ))}
    </Skeleton>
  );
}
