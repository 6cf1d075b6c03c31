import { clsx } from 'clsx';
import { useId, type ReactNode } from 'react';

interface Props {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  /** No padding, for a table or list that runs to the edges. */
  flush?: boolean;
  className?: string;
  children?: ReactNode;
}

export function Card({ title, description, actions, flush, className, children }: Props) {
  const titleId = useId();
  return (
    <section
      aria-labelledby={title && titleId}
      className={clsx(
        'flex min-w-0 flex-col rounded-xl bg-card shadow-sm',
        flush ? 'overflow-clip' : 'gap-4 p-4 sm:p-5',
        className,
      )}>
      {title && (
        <div className={clsx('flex flex-wrap items-center gap-3', flush && 'p-4 sm:p-5')}>
          <div className="min-w-0 grow basis-40">
            <h2 id={titleId} className="text-lg font-bold">
              {title}
            </h2>
            {description && <p className="mt-0.5 text-sm text-muted">{description}</p>}
          </div>
          {actions}
        </div>
      )}
      {children}
    </section>
  );
}
