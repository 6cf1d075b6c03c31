import { clsx } from 'clsx';
import type { Ref } from 'react';
import { Input, TextArea, TextField, type TextFieldProps } from 'react-aria-components';
import { Field, FIELD_LAYOUT, type FieldProps } from './Field';

export interface TextInputProps extends FieldProps, Omit<TextFieldProps, 'className' | 'children'> {
  /** Makes it a text area of at least this many lines. */
  rows?: number;
  placeholder?: string;
  ref?: Ref<HTMLInputElement & HTMLTextAreaElement>;
}

export function TextInput({
  label,
  hideLabel,
  hint,
  error,
  className,
  rows,
  placeholder,
  ref,
  ...props
}: TextInputProps) {
  return (
    <TextField
      validationBehavior="aria"
      isInvalid={Boolean(error)}
      className={clsx(FIELD_LAYOUT, className)}
      {...props}>
      <Field {...{ label, hideLabel, hint, error }}>
        {rows ? (
          <TextArea
            {...{ ref, rows, placeholder }}
            className="control field-sizing-content"
            style={{ minHeight: `${rows + 1}lh` }}
          />
        ) : (
          <Input {...{ ref, placeholder }} className="control" />
        )}
      </Field>
    </TextField>
  );
}
