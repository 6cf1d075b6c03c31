import { Button, LinkButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';

export function NotFoundPage() {
  return (
    <Page title="Not found">
      <Card>
        <EmptyState
          icon="compass"
          title="There is nothing at this address"
          actions={<LinkButton to="/items">Go to Items</LinkButton>}>
          It may have been deleted, or the link may be mistyped.
        </EmptyState>
      </Card>
    </Page>
  );
}

export function CrashPage() {
  const reload = (
    <Button variant="primary" onPress={() => location.reload()}>
      Reload
    </Button>
  );
  return (
    <Page title="Something went wrong">
      <Card>
        <EmptyState icon="alertCircle" title="This page could not be shown" actions={reload}>
          Everything that was saved is safe. Reload to carry on.
        </EmptyState>
      </Card>
    </Page>
  );
}
