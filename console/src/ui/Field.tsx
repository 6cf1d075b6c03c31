import type { ReactNode } from 'react';
import { FieldError, Label, Text } from 'react-aria-components';

export interface FieldProps {
  label: string;
  /** The label is spoken, not shown. */
  hideLabel?: boolean;
  hint?: ReactNode;
  error?: string;
  className?: string;
}

export const FIELD_LAYOUT = 'relative flex min-w-0 flex-col gap-1.5';

/** A control between its label and its hint or error. Goes inside a React Aria field. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <>
      <Label className={hideLabel ? 'sr-only' : 'text-sm font-semibold'}>{label}</Label>
      {children}
      <FieldError className="text-sm font-semibold text-danger">{error}</FieldError>
      {hint && (
        <Text slot="description" className="text-sm text-muted">
          {hint}
        </Text>
      )}
    </>
  );
}
