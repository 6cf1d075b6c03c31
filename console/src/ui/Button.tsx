import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Button as AriaButton, type ButtonProps } from 'react-aria-components';
import { Link, type LinkProps } from 'react-router';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: 'bg-accent text-on-accent hover:brightness-105',
  secondary: 'border bg-card text-ink hover:bg-raised',
  tinted: 'bg-accent-tint text-accent-ink',
  danger: 'bg-danger-tint text-danger',
  plain: 'hover:bg-current/8',
  night: 'bg-on-night/15 text-on-night hover:bg-on-night/25',
};

interface Look {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  className?: string;
  children?: ReactNode;
}

type Props = Look & Omit<ButtonProps, keyof Look>;

const PILL =
  'inline-flex min-h-11 shrink-0 items-center justify-center gap-2 rounded-full font-semibold active:opacity-85 disabled:opacity-40';

// React Aria's own `isPending` leaves an unnamed announcement behind when the button unmounts.
const WAITING = { 'aria-disabled': true, type: 'button', onPress: undefined } as const;

export function Button({
  variant = 'secondary',
  icon,
  isPending,
  className,
  children,
  ...props
}: Props) {
  return (
    <AriaButton
      className={clsx(PILL, 'px-4.5', VARIANTS[variant], className)}
      {...props}
      {...(isPending && WAITING)}>
      {isPending ? (
        <span className="size-4.5 animate-spin rounded-full border-2 border-current border-t-transparent" />
      ) : (
        icon && <Icon name={icon} size={18} />
      )}
      {children}
    </AriaButton>
  );
}

export function LinkButton({
  variant = 'secondary',
  icon,
  className,
  children,
  ...props
}: Look & Omit<LinkProps, keyof Look>) {
  return (
    <Link className={clsx(PILL, 'px-4.5', VARIANTS[variant], className)} {...props}>
      {icon && <Icon name={icon} size={18} />}
      {children}
    </Link>
  );
}

/** A round button. Its label is spoken, not shown. */
export function IconButton({
  label,
  icon,
  variant = 'plain',
  className,
  ...props
}: Omit<Props, 'children'> & { label: string; icon: IconName }) {
  return (
    <AriaButton
      aria-label={label}
      className={clsx(PILL, 'size-11', VARIANTS[variant], className)}
      {...props}>
      <Icon name={icon} />
    </AriaButton>
  );
}
