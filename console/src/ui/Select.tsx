import { clsx } from 'clsx';
import type { Ref } from 'react';
import {
  Select as AriaSelect,
  Button,
  ListBox,
  ListBoxItem,
  Popover,
  SelectValue,
} from 'react-aria-components';
import { Field, FIELD_LAYOUT, type FieldProps } from './Field';
import { Icon } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
}

export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

export interface SelectProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  placeholder?: string;
  /** A filter's pill, tinted while its value is not null. */
  chip?: boolean;
  ref?: Ref<HTMLButtonElement>;
}

export function Select<Value extends string | null>({
  options,
  value,
  onChange,
  placeholder,
  chip,
  ref,
  ...field
}: SelectProps<Value>) {
  const optionAt = (key: unknown) => options.find((option) => String(option.value) === key);
  return (
    <AriaSelect
      value={optionAt(String(value)) ? String(value) : null}
      onChange={(key) => {
        const option = optionAt(key);
        if (option) onChange(option.value);
      }}
      placeholder={placeholder}
      validationBehavior="aria"
      isInvalid={Boolean(field.error)}
      className={clsx(FIELD_LAYOUT, field.className)}>
      <Field hideLabel={chip} {...field}>
        <Button
          ref={ref}
          className={clsx(
            'flex items-center justify-between gap-2 text-left',
            chip ? 'min-h-11 max-w-56 rounded-full border px-4 text-sm font-semibold' : 'control',
            chip &&
              (value === null ? 'bg-card' : 'border-transparent bg-accent-tint text-accent-ink'),
            field.error && 'border-danger',
          )}>
          <SelectValue className="truncate data-placeholder:text-muted">
            {({ selectedText, defaultChildren }) => selectedText || defaultChildren}
          </SelectValue>
          <Icon name="chevronDown" size={16} />
        </Button>
      </Field>
      <Popover
        offset={6}
        className="max-w-sm min-w-[max(var(--trigger-width),180px)] overflow-auto rounded-lg border bg-card shadow-md">
        <ListBox className="max-h-[inherit] overflow-auto p-1.5 outline-none">
          {options.map((option) => (
            <ListBoxItem
              key={option.value}
              id={String(option.value)}
              textValue={option.label}
              className="group flex min-h-11 cursor-pointer items-center justify-between gap-3 rounded-md px-3 -outline-offset-2 data-focused:bg-raised data-selected:font-semibold">
              <span className="truncate">{option.label}</span>
              <Icon
                name="checkmark"
                className="invisible text-accent-ink group-data-selected:visible"
              />
            </ListBoxItem>
          ))}
        </ListBox>
      </Popover>
    </AriaSelect>
  );
}
