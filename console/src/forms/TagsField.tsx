import { useState, type ReactNode } from 'react';
import { Button as AriaButton, Tag, TagGroup, TagList } from 'react-aria-components';
import { useController, type FieldError } from 'react-hook-form';
import { Icon } from '../ui/Icon';
import { TextInput } from '../ui/TextInput';

interface Props {
  name: string;
  label: string;
  hint: ReactNode;
  /** Entries that other items use, commonest first. */
  suggestions: string[];
}

const CHIP =
  'flex min-h-9 max-w-full items-center gap-1 rounded-full text-sm font-semibold pointer-coarse:min-h-11';
const SUGGESTED = 6;

export function TagsField({ name, label, hint, suggestions }: Props) {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ name });
  const [typed, setTyped] = useState('');
  const entries: string[] = value;
  // One error for the list, or one at the place of each faulty entry.
  const errors: (FieldError | undefined)[] = [fieldState.error].flat();

  function add(text: string, rest = '') {
    const added = text
      .split(/[,;]/)
      .map((entry) => entry.trim())
      .filter(Boolean);
    if (added.length) onChange([...new Set([...entries, ...added])]);
    setTyped(rest);
  }

  return (
    <div className="flex flex-col gap-2">
      <TextInput
        {...{ ref, label, hint }}
        error={errors.find(Boolean)?.message}
        placeholder="Type one and press Enter"
        autoComplete="off"
        value={typed}
        onChange={(text) => {
          const end = Math.max(text.lastIndexOf(','), text.lastIndexOf(';')) + 1;
          add(text.slice(0, end), text.slice(end));
        }}
        onBlur={() => add(typed)}
        onKeyDown={(event) => {
          if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
          event.preventDefault();
          add(typed);
        }}
      />
      <div className="flex flex-wrap gap-1.5 empty:hidden">
        {entries.length > 0 && (
          <TagGroup
            aria-label={`Chosen ${label.toLowerCase()}`}
            className="max-w-full"
            onRemove={(removed) => onChange(entries.filter((entry) => !removed.has(entry)))}>
            <TagList className="flex flex-wrap gap-1.5">
              {entries.map((entry) => (
                <Tag
                  key={entry}
                  id={entry}
                  textValue={entry}
                  className={`${CHIP} bg-accent-tint pl-3 text-accent-ink`}>
                  <span className="truncate">{entry}</span>
                  <AriaButton
                    slot="remove"
                    className="-ml-1 flex w-8 shrink-0 items-center justify-center self-stretch rounded-full pointer-coarse:w-11">
                    <Icon name="close" size={16} />
                  </AriaButton>
                </Tag>
              ))}
            </TagList>
          </TagGroup>
        )}
        {suggestions
          .filter((entry) => !entries.includes(entry))
          .slice(0, SUGGESTED)
          .map((entry) => (
            <AriaButton
              key={entry}
              aria-label={`Add ${entry}`}
              onPress={() => add(entry)}
              className={`${CHIP} border border-dashed border-outline pr-3 pl-2 text-muted hover:bg-raised`}>
              <Icon name="add" size={16} />
              <span className="truncate">{entry}</span>
            </AriaButton>
          ))}
      </div>
    </div>
  );
}
