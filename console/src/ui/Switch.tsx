import type { Ref } from 'react';
import { SwitchButton, SwitchField, Text } from 'react-aria-components';
import type { FieldProps } from './Field';

export interface SwitchProps extends Pick<FieldProps, 'label' | 'hideLabel' | 'hint'> {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
  ref?: Ref<HTMLDivElement>;
}

export function Switch({ label, hideLabel, hint, value, onChange, isDisabled, ref }: SwitchProps) {
  return (
    <SwitchField isSelected={value} {...{ onChange, isDisabled, ref }}>
      <SwitchButton className="group relative flex min-h-11 cursor-pointer items-center justify-between gap-3 data-disabled:cursor-default">
        <span className={hideLabel ? 'sr-only' : 'font-semibold'}>{label}</span>
        <span className="w-11 shrink-0 rounded-full bg-outline p-0.75 transition-colors group-data-disabled:opacity-40 group-data-focus-visible:focus-ring group-data-selected:bg-accent">
          <span className="block size-5 rounded-full bg-on-night shadow-md group-data-selected:translate-x-4.5 motion-safe:transition-transform" />
        </span>
      </SwitchButton>
      {hint && (
        <Text slot="description" className="-mt-1 block text-sm text-muted">
          {hint}
        </Text>
      )}
    </SwitchField>
  );
}
