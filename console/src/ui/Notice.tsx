import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

const ICONS: Record<Tone, IconName> = {
  neutral: 'informationCircle',
  success: 'checkmarkCircle',
  warning: 'warning',
  danger: 'alertCircle',
};

interface Props {
  tone?: Tone;
  title?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Notice({ tone = 'neutral', title, actions, children }: Props) {
  return (
    <div
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      className={clsx('flex gap-3 rounded-lg p-4', TONES[tone])}>
      <Icon name={ICONS[tone]} size={22} />
      <div className="min-w-0 grow space-y-1">
        {title && <p className="font-bold">{title}</p>}
        {children && <div className="text-ink">{children}</div>}
        {actions && <div className="flex flex-wrap gap-2 pt-2">{actions}</div>}
      </div>
    </div>
  );
}
