import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface Props {
  tone?: Tone;
  icon?: IconName;
  children: ReactNode;
}

export function Badge({ tone = 'neutral', icon, children }: Props) {
  return (
    <span
      className={clsx(
        'inline-flex items-center gap-1 rounded-full px-2.5 py-0.75 text-xs font-semibold whitespace-nowrap',
        TONES[tone],
      )}>
      {icon && <Icon name={icon} size={14} />}
      {children}
    </span>
  );
}
