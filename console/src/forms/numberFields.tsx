import { formatClock } from '@fernhour/domain';
import { readLength } from '@fernhour/domain/ingest';
import { useState } from 'react';
import { TextInput, type TextInputProps } from '../ui/TextInput';
import { useField, type Bound } from './fields';

interface Notation {
  /** NaN for text that is no such number, which the form's schema then explains. */
  read(text: string): number;
  write(value: number): string;
}

function NumericField({ name, read, write, ...props }: Bound<TextInputProps> & Notation) {
  const { value, onChange, onBlur, ...field } = useField(name);
  const [typed, setTyped] = useState('');
  const valueOf = (text: string) => (text.trim() ? read(text.trim()) : null);
  const written = Number.isFinite(value) ? write(value) : '';
  return (
    <TextInput
      autoComplete="off"
      {...props}
      {...field}
      value={Object.is(valueOf(typed), value) ? typed : written}
      onChange={(text) => {
        setTyped(text);
        onChange(valueOf(text));
      }}
      onBlur={() => {
        if (written) setTyped(written);
        onBlur();
      }}
    />
  );
}

export function NumberField(props: Bound<TextInputProps>) {
  return <NumericField inputMode="numeric" read={Number} write={String} {...props} />;
}

function readClock(text: string): number {
  try {
    return readLength(text, 'seconds');
  } catch {
    return NaN;
  }
}

/** Takes "20:00", "20 min" or plain seconds. */
export function ClockField(props: Bound<TextInputProps>) {
  return <NumericField read={readClock} write={formatClock} {...props} />;
}
