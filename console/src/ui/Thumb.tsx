import { clsx } from 'clsx';
import { Icon, type IconName } from './Icon';

interface Props {
  url: string | null;
  /** Shown when there is no picture. */
  icon: IconName;
  className: string;
}

export function Thumb({ url, icon, className }: Props) {
  return (
    <span
      className={clsx(
        'flex shrink-0 items-center justify-center overflow-hidden bg-raised text-muted',
        className,
      )}>
      {url ? (
        <img src={url} alt="" loading="lazy" className="size-full object-cover" />
      ) : (
        <Icon name={icon} />
      )}
    </span>
  );
}
