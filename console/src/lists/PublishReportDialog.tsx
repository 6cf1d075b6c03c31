import type { PublishResult } from '@fernhour/domain/editor';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { LinkList } from '../ui/LinkList';

export interface PublishReport {
  title: string;
  summary: string | null;
  refused: PublishResult['refused'];
}

export function PublishReportDialog({
  report,
  onClose,
}: {
  report: PublishReport;
  onClose(): void;
}) {
  return (
    <Dialog title={report.title} onClose={onClose}>
      {report.summary && <p className="text-muted">{report.summary}</p>}
      <LinkList
        links={report.refused.map(({ id, title, reason }) => ({
          to: id,
          title: title ?? 'No longer here',
          detail: reason,
        }))}
      />
      <Button variant="primary" onPress={onClose}>
        Done
      </Button>
    </Dialog>
  );
}
