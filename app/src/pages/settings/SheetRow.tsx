import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OptionCard } from '@components/OptionCard';
import { Row } from '@components/Rows';
import type { IconName } from '@components/ui/icon';
import { Sheet } from '@components/ui/sheet';

interface RowLook {
  title: string;
  icon: IconName;
}

/** A row that shows a setting and opens a sheet to change it. */
export function SheetRow({
  children,
  ...row
}: RowLook & { subtitle: string; children: (close: () => void) => ReactNode }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Row {...row} onPress={() => setOpen(true)} />
      <Sheet open={open} title={row.title} onClose={close}>
        {children(close)}
      </Sheet>
    </>
  );
}

interface SelectRowProps<Value> extends RowLook {
  options: readonly { value: Value; label: string; hint?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string>({
  options,
  value,
  onChange,
  ...row
}: SelectRowProps<Value>) {
  return (
    <SheetRow {...row} subtitle={options.find((option) => option.value === value)?.label ?? ''}>
      {(close) => (
        <View role="radiogroup" aria-label={row.title} className="gap-2">
          {options.map((option) => (
            <OptionCard
              key={option.value}
              role="radio"
              label={option.label}
              hint={option.hint}
              selected={option.value === value}
              onPress={() => {
                onChange(option.value);
                close();
              }}
            />
          ))}
        </View>
      )}
    </SheetRow>
  );
}
