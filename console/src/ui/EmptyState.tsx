import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function EmptyState({ icon, title, actions, children }: Props) {
  return (
    <div className="mx-auto flex w-full max-w-lg flex-col items-center gap-2 px-5 py-14 text-center">
      <span className="mb-2 grid size-18 place-items-center rounded-full bg-accent-tint text-accent-ink">
        <Icon name={icon} size={34} />
      </span>
      <h2 className="max-w-full text-lg font-bold">{title}</h2>
      <p className="text-muted">{children}</p>
      {actions && <div className="mt-3 flex flex-wrap justify-center gap-2">{actions}</div>}
    </div>
  );
}
