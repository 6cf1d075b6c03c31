import { useState, type ComponentProps, type ReactNode, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '@hooks/useTheme';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

export interface InputProps extends ComponentProps<typeof TextInput> {
  label: string;
  /** For search and filter fields, whose icon and placeholder say what they are. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hideLabel,
  icon,
  error,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const edge = error ? 'border-danger' : focused ? 'border-accent-ink' : 'border-border';
  return (
    <View className="gap-2">
      {!hideLabel && (
        <Text aria-hidden size="sm" weight="semibold">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2.5 rounded-lg border-2 bg-card pl-3.5 ${edge} ${trailing ? '' : 'pr-3.5'}`}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          className={`min-w-0 flex-1 font-body text-ink ${hideLabel ? 'min-h-11' : 'min-h-12'}`}
          // The frame shows the focus. Below 16, Safari on a phone zooms in on a field.
          style={{ outlineWidth: 0, fontSize: 16 }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="assertive" size="sm" tone="danger">
      {message}
    </Text>
  );
}
