import { useState } from 'react';
import { Link } from 'react-router';
import { Button } from './Button';
import { Icon } from './Icon';

const FIRST = 5;
const MORE = 100;

/** Things to go and see to. A long list unfolds a part at a time. */
export function LinkList({ links }: { links: { to: string; title: string; detail: string }[] }) {
  const [limit, setLimit] = useState(FIRST);
  if (!links.length) return null;
  return (
    <>
      <ul className="divide-y overflow-hidden rounded-lg border">
        {links.slice(0, limit).map(({ to, title, detail }) => (
          <li key={to + title + detail}>
            <Link
              to={to}
              className="flex items-center gap-3 px-4 py-2.5 -outline-offset-4 hover:bg-page focus-visible:rounded-lg">
              <span className="min-w-0 grow">
                <span className="block truncate font-semibold">{title}</span>
                <span className="block text-sm text-muted">{detail}</span>
              </span>
              <Icon name="chevronForward" size={16} className="text-muted" />
            </Link>
          </li>
        ))}
      </ul>
      {links.length > limit && (
        <Button className="self-start" onPress={() => setLimit(limit + MORE)}>
          Show {Math.min(MORE, links.length - limit)} more
        </Button>
      )}
    </>
  );
}
