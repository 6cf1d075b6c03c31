import { countOf } from '@fernhour/domain';
import { DATE_ORDERS, readDate, tally, type ImportReport } from '@fernhour/domain/ingest';
import { formatDate } from '../dates';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Segmented } from '../ui/Segmented';
import { Apply } from './Apply';
import { Changes } from './Changes';
import { choose } from './choose';
import { useImport, useIsBusy } from './importState';
import { Matches } from './Matches';
import { Remarks } from './Remarks';

function DateQuestion({ date }: { date: string }) {
  const dateOrder = useImport((state) => state.dateOrder);
  const question = `Which day is ${date}?`;
  const options = DATE_ORDERS.map((value) => ({
    value,
    label: formatDate(readDate(date, value), 'd MMMM yyyy'),
  }));
  return (
    <div className="space-y-2">
      <p>
        <b className="font-semibold">{question}</b>{' '}
        <span className="text-muted">The other dates will be read the same way.</span>
      </p>
      <Segmented
        label={question}
        options={options}
        value={dateOrder ?? null}
        onChange={(order) => choose({ dateOrder: order })}
      />
    </div>
  );
}

function Tally({ report }: { report: ImportReport }) {
  const { added, changed, unchanged } = tally(report);
  const counts = {
    'To add': added,
    'To change': changed,
    Unchanged: unchanged,
    'With errors': new Set(report.errors.map(({ row }) => row)).size,
  };
  return (
    <dl className="grid grid-cols-2 gap-3 sm:grid-cols-4">
      {Object.entries(counts).map(([label, count]) => (
        <div key={label} className="rounded-lg bg-raised px-4 py-3">
          <dt className="text-sm text-muted">{label}</dt>
          <dd className="text-xl font-bold tabular-nums">{count}</dd>
        </div>
      ))}
    </dl>
  );
}

export function DryRun({ report }: { report: ImportReport }) {
  const { tab, dateOrder, folder } = useImport();
  const isBusy = useIsBusy();
  const { kind, tabs, ambiguousDate, notes, missingFiles } = report;
  const isAsking = ambiguousDate !== null && !dateOrder;
  const needsFolder = missingFiles > 0 && folder.size === 0;
  const isComplete = !isAsking && !needsFolder;
  return (
    <>
      <Card title="Dry run" description={`A sheet of ${kind}. Nothing has been saved yet.`}>
        {(tabs.length > 1 || ambiguousDate) && (
          <div inert={isBusy} className="space-y-4">
            {tabs.length > 1 && (
              <Segmented
                label="Tab"
                options={tabs.map((name) => ({ value: name, label: name }))}
                value={tab ?? tabs[0] ?? null}
                onChange={(name) => choose({ tab: name, dateOrder: undefined })}
              />
            )}
            {ambiguousDate && <DateQuestion date={ambiguousDate} />}
          </div>
        )}
        {needsFolder && (
          <Notice title="Now add the media folder">
            The sheet names {countOf(missingFiles, 'file')} that the library does not have yet.
          </Notice>
        )}
        {isComplete && (
          <>
            <Tally report={report} />
            {notes.length > 0 && (
              <Notice>
                {notes.map((note) => (
                  <p key={note}>{note}</p>
                ))}
              </Notice>
            )}
            <Apply report={report} />
          </>
        )}
      </Card>
      {isComplete && (
        <>
          <Remarks
            title="Errors"
            description="Fix these in the sheet, save it and choose it again."
            remarks={report.errors}
          />
          <Remarks
            title="Warnings"
            description="These do not stop the import."
            remarks={report.warnings}
          />
          <div className="grid items-start gap-5 empty:hidden xl:grid-cols-[3fr_2fr] *:only:col-span-full">
            <Changes changes={report.changes} />
            <Matches files={report.files} />
          </div>
        </>
      )}
    </>
  );
}
