import { useState, type ReactNode } from 'react';
import { Button } from '../ui/Button';

const PAGE = 25;

interface Props<Row> {
  headings: string[];
  rows: Row[];
  /** A row's cells. */
  children(row: Row): ReactNode;
}

/** A table that starts short, since a report can run to thousands of rows. */
export function Rows<Row>({ headings, rows, children }: Props<Row>) {
  const [shown, setShown] = useState(PAGE);
  return (
    <>
      <table className="data-table wrap-anywhere [&_:is(th,td):first-child]:pl-4 sm:[&_:is(th,td):first-child]:pl-5 [&_td]:py-3 [&_td]:align-baseline">
        <thead>
          <tr>
            {headings.map((heading) => (
              <th key={heading} scope="col">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.slice(0, shown).map((row, at) => (
            <tr key={at}>{children(row)}</tr>
          ))}
        </tbody>
      </table>
      {rows.length > shown && (
        <div className="flex items-center justify-between gap-3 border-t px-4 py-3 text-sm text-muted sm:px-5">
          {shown} of {rows.length}
          <Button onPress={() => setShown(shown * 4)}>Show more</Button>
        </div>
      )}
    </>
  );
}

export const ROW_NUMBER = 'w-16 whitespace-nowrap text-muted tabular-nums';
