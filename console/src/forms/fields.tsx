import { useController, useFormContext } from 'react-hook-form';
import { Select, type SelectProps } from '../ui/Select';
import { Switch, type SwitchProps } from '../ui/Switch';
import { TextInput, type TextInputProps } from '../ui/TextInput';

/** A control's props, less those that the surrounding form supplies for `name`. */
export type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

export function useField(name: string) {
  const { field, fieldState } = useController({ name });
  const { trigger } = useFormContext();
  const { value, ref } = field;
  const error = fieldState.error?.message;
  return {
    value,
    ref,
    error,
    onChange(next: unknown) {
      field.onChange(next);
      if (error) void trigger(name);
    },
    // Passing through an empty field is no mistake yet.
    onBlur() {
      if (value !== '' && value !== null) void trigger(name);
    },
  };
}

export function TextField({ name, ...props }: Bound<TextInputProps>) {
  return <TextInput autoComplete="off" {...props} {...useField(name)} />;
}

export function SelectField({ name, ...props }: Bound<SelectProps<string | null>>) {
  return <Select {...props} {...useField(name)} />;
}

export function SwitchField({ name, ...props }: Bound<SwitchProps>) {
  return <Switch {...props} {...useField(name)} />;
}
