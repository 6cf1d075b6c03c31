import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { choose } from './choose';
import { Downloads } from './Downloads';
import { DryRun } from './DryRun';
import { Imported } from './Imported';
import { useImport } from './importState';
import { Sources } from './Sources';

function Preparation() {
  const { sheet, step, report, problem } = useImport();
  const retry = sheet && !report && (
    <Button icon="refresh" onPress={() => choose({})}>
      Check again
    </Button>
  );
  return (
    <>
      <Sources />
      {problem && (
        <Notice tone="danger" actions={retry}>
          {problem}
        </Notice>
      )}
      {report ? (
        <DryRun report={report} />
      ) : (
        step === 'checking' && <Notice>Checking {sheet?.name}…</Notice>
      )}
    </>
  );
}

export function ImportPage() {
  const report = useImport((state) => state.report);
  return (
    <Page
      title="Import and export"
      description="Add or update items, recipes and affirmations from a spreadsheet.">
      {report?.applied ? <Imported report={report} /> : <Preparation />}
      <Downloads />
    </Page>
  );
}
