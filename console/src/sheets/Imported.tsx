import { tally, type ImportReport } from '@fernhour/domain/ingest';
import { Button, LinkButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { startOver } from './importState';
import { Remarks } from './Remarks';

export function Imported({ report }: { report: ImportReport }) {
  const { kind, files, warnings } = report;
  const { added, changed, unchanged } = tally(report);
  const hasHidden = added > 0 && kind !== 'affirmations';
  const actions = (
    <>
      <LinkButton
        variant="primary"
        to={`/${kind}${hasHidden ? '?status=hidden' : ''}`}
        onClick={startOver}>
        Open {kind}
      </LinkButton>
      <Button onPress={startOver}>Import another sheet</Button>
    </>
  );
  return (
    <>
      <Card>
        <div role="status">
          <EmptyState icon="checkmarkCircle" title="Sheet imported" actions={actions}>
            {added} added, {changed} changed, {unchanged} unchanged.
            {hasHidden && ` New ${kind} stay hidden until you publish them.`}
            {files.length > 0 &&
              ' The server goes on processing the files even if you close this tab, and Library health lists any that fail.'}
          </EmptyState>
        </div>
      </Card>
      <Remarks
        title="Warnings"
        description="These rows were imported, but need a look."
        remarks={warnings}
      />
    </>
  );
}
