import { Card } from '../ui/Card';
import { Page } from '../ui/Page';
import { ChangeList } from './ChangeList';

export function ActivityPage() {
  return (
    <Page title="Activity" description="Who changed what, newest first.">
      <Card>
        <ChangeList />
      </Card>
    </Page>
  );
}
