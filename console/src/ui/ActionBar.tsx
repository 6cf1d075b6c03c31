import type { ReactNode } from 'react';

/** Floats at the foot of a page. It keeps its own room there, so it never covers the last row. */
export function ActionBar({ status, children }: { status: ReactNode; children: ReactNode }) {
  return (
    <div className="sticky bottom-3 z-10 order-last mt-auto flex flex-wrap items-center justify-end gap-2 rounded-2xl bg-night p-2 text-on-night shadow-lg ring ring-on-night/15 **:outline-on-night lg:bottom-5">
      <p role="status" className="grow pl-3 font-semibold">
        {status}
      </p>
      {children}
    </div>
  );
}
