import { ProgressBar as AriaProgressBar } from 'react-aria-components';

/** `value` runs from 0 to 100. The label is spoken, not shown. */
export function ProgressBar({ label, value }: { label: string; value: number }) {
  return (
    <AriaProgressBar
      aria-label={label}
      value={value}
      className="h-1.5 w-full overflow-hidden rounded-full bg-border">
      {({ percentage }) => (
        <div
          className="h-full rounded-full bg-accent duration-350 motion-safe:transition-[width]"
          style={{ width: `${percentage}%` }}
        />
      )}
    </AriaProgressBar>
  );
}
