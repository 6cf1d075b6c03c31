import { useState } from 'react';
import { Input, SearchField } from 'react-aria-components';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Select } from '../ui/Select';
import type { ListView } from './useListView';
import type { Listed } from './view';

interface Props<Row extends Listed> {
  noun: string;
  view: ListView<Row>;
}

function SearchBox<Row extends Listed>({ noun, view }: Props<Row>) {
  // The address changes a moment after each key, which would move the caret if the field showed it.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <SearchField
      aria-label={`Search ${noun}s`}
      value={typed ?? view.query}
      maxLength={200}
      onChange={(q) => {
        setTyped(q);
        view.change({ q });
      }}
      onBlur={() => setTyped(null)}
      className="group relative flex grow basis-56 items-center">
      <Icon name="search" size={18} className="pointer-events-none absolute left-4 text-muted" />
      <Input
        placeholder={`Search ${noun}s`}
        className="control rounded-full border-border px-11 [&::-webkit-search-cancel-button]:hidden"
      />
      <IconButton
        label="Clear search"
        icon="close"
        className="absolute right-0 group-data-empty:hidden"
      />
    </SearchField>
  );
}

export function ListFilters<Row extends Listed>({ noun, view }: Props<Row>) {
  return (
    <div role="search" className="flex flex-wrap gap-2">
      <SearchBox {...{ noun, view }} />
      <div className="flex gap-2 max-sm:-mx-5 max-sm:-my-1 max-sm:overflow-x-auto max-sm:px-5 max-sm:py-1 sm:flex-wrap">
        {view.filters.map(({ key, label, anyLabel, options, value }) => (
          <Select
            key={key}
            chip
            className="shrink-0"
            label={label}
            options={[{ value: null, label: anyLabel }, ...options]}
            value={value}
            onChange={(next) => view.change({ [key]: next })}
          />
        ))}
      </div>
    </div>
  );
}
