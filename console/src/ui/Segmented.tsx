import { RadioButton, RadioField, RadioGroup } from 'react-aria-components';
import type { Option } from './Select';

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A pill switch between a few choices. The label is spoken, not shown. */
export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  return (
    <RadioGroup
      aria-label={label}
      orientation="horizontal"
      value={value}
      onChange={(chosen) => onChange(chosen as Value)}
      className="flex w-fit max-w-full flex-wrap rounded-2xl bg-raised p-1">
      {options.map((option) => (
        <RadioField key={option.value} value={option.value}>
          <RadioButton className="relative flex min-h-11 cursor-pointer items-center rounded-full px-4 text-sm font-semibold text-muted data-focus-visible:focus-ring data-selected:bg-card data-selected:text-ink data-selected:shadow-sm">
            {option.label}
          </RadioButton>
        </RadioField>
      ))}
    </RadioGroup>
  );
}
