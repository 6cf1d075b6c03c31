import type { ReactNode } from 'react';

interface Props {
  title: string;
  description?: ReactNode;
  /** Sits above the title: a link back. */
  above?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, above, actions, children }: Props) {
  return (
    <div className="mx-auto flex w-full max-w-320 grow flex-col gap-5 p-5 lg:px-10 lg:pt-8">
      <title>{`${title} · Fernhour console`}</title>
      <header className="flex flex-wrap items-end justify-between gap-x-6 gap-y-3">
        <div className="min-w-0 grow basis-60">
          {above}
          <h1 className="text-2xl font-bold">{title}</h1>
          {description && <div className="mt-1 text-muted">{description}</div>}
        </div>
        {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
      </header>
      {children}
    </div>
  );
}
