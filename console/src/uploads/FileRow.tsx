import type { ReactNode } from 'react';
import { Icon, type IconName } from '../ui/Icon';

interface Props {
  icon: IconName;
  name: string;
  detail: ReactNode;
  /** Its buttons. */
  children: ReactNode;
}

export function FileRow({ icon, name, detail, children }: Props) {
  return (
    <div className="flex flex-wrap items-center gap-3">
      <div className="flex min-w-0 grow basis-48 items-center gap-3">
        <span className="grid size-11 shrink-0 place-items-center rounded-md bg-accent-tint text-accent-ink">
          <Icon name={icon} size={22} />
        </span>
        <div className="min-w-0">
          <p className="truncate font-semibold" title={name}>
            {name}
          </p>
          <p className="text-sm text-muted tabular-nums">{detail}</p>
        </div>
      </div>
      <div className="flex flex-wrap items-center gap-1">{children}</div>
    </div>
  );
}
