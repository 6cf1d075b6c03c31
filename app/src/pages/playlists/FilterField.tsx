import { IconButton } from '@components/ui/button';
import { Input } from '@components/ui/input';

interface FilterFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function FilterField({ label, value, onChange }: FilterFieldProps) {
  return (
    <Input
      hideLabel
      label={label}
      placeholder={label}
      icon="search"
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={100}
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" label="Clear" onPress={() => onChange('')} />
        )
      }
    />
  );
}
