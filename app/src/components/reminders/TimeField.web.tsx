import { useEffect, useRef } from 'react';
import type { TimeFieldProps } from './TimeField';

export function TimeField({ value, onChange }: TimeFieldProps) {
  const field = useRef<HTMLInputElement>(null);
  useEffect(() => {
    if (field.current && field.current.value !== value) field.current.value = value;
  }, [value]);

  return (
    <label className="flex justify-center rounded-xl bg-card p-3">
      {/* A half-typed time reads as empty, so the field keeps its own text until it is whole. */}
      <input
        ref={field}
        type="time"
        aria-label="Time"
        className="min-w-0 rounded-md px-2 font-heavy text-3xl text-ink"
        defaultValue={value}
        onChange={({ target }) => target.value && onChange(target.value)}
        onBlur={({ target }) => (target.value = value)}
      />
    </label>
  );
}
