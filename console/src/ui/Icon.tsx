import { clsx } from 'clsx';
import * as icons from './icons';

export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  size?: number;
  className?: string;
}

/** Decoration, in the colour of the text around it. */
export function Icon({ name, size = 20, className }: Props) {
  return (
    <span
      aria-hidden
      className={clsx('inline-block shrink-0 bg-current forced-color-adjust-none', className)}
      style={{
        width: size,
        height: size,
        mask: `url("${icons[name]}") center / contain no-repeat`,
      }}
    />
  );
}
