import { useController } from 'react-hook-form';
import { Select, type SelectProps } from '../ui/Select';
import { Switch, type SwitchProps } from '../ui/Switch';
import { TextInput, type TextInputProps } from '../ui/TextInput';

/** A control's props, less those that the surrounding form supplies for `name`. */
export type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

export function useField(name: string) {
  const { field, fieldState } = useController({ name });
  const { value, onChange, onBlur, ref } = field;
  return { value, onChange, onBlur, ref, error: fieldState.error?.message };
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
