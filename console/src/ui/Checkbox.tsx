import { clsx } from 'clsx';
import { CheckboxButton, CheckboxField, type CheckboxFieldProps } from 'react-aria-components';
import { Icon } from './Icon';

/** The label is spoken, not shown. */
export function Checkbox({ label, ...props }: { label: string } & CheckboxFieldProps) {
  const marked = props.isSelected || props.isIndeterminate;
  return (
    <CheckboxField {...props}>
      <CheckboxButton className="group relative grid size-11 cursor-pointer place-items-center">
        <span className="sr-only">{label}</span>
        <span
          className={clsx(
            'grid size-5.5 place-items-center rounded-sm group-data-focus-visible:focus-ring',
            marked ? 'bg-accent text-on-accent' : 'border border-outline',
          )}>
          {marked && <Icon name={props.isIndeterminate ? 'remove' : 'checkmark'} size={18} />}
        </span>
      </CheckboxButton>
    </CheckboxField>
  );
}
