import type { LocalDate, Session } from '@fernhour/domain';
import { Banner } from '@components/Banner';
import { Grid } from '@components/catalogue/Grid';
import { RowsSkeleton } from '@components/catalogue/RowsSkeleton';
import { WhenLoaded } from '@components/library/WhenLoaded';
import { dayName } from '@components/progress/dayNames';
import { Screen, ScrollBody } from '@components/Screen';
import { StateView } from '@components/StateView';
import { Button } from '@components/ui/button';
import { Bone, Skeleton } from '@components/ui/skeleton';
import { Heading } from '@components/ui/text';
import { useToday } from '@hooks/useToday';
import { openSection } from '@navigation/navigate';
import { Overview } from './Overview';
import { SessionRow } from './SessionRow';
import { useHistory } from './useHistory';

interface Line {
  id: string;
  session: Session;
  /** On the first session of each day. */
  heading: string | false;
}

const linesOf = (sessions: Session[], today: LocalDate): Line[] =>
  sessions.map((session, index) => ({
    id: session.clientId,
    session,
    heading:
      session.localDate !== sessions[index - 1]?.localDate && dayName(session.localDate, today),
  }));

function HistoryLine({ item: { heading, session } }: { item: Line }) {
  return (
    <>
      {heading && (
        <Heading level={3} size="sm" weight="semibold" tone="muted" className="pt-1 pb-2">
          {heading}
        </Heading>
      )}
      <SessionRow session={session} />
    </>
  );
}

const skeleton = (
  <Skeleton className="gap-3">
    <Bone className="h-46 rounded-xl" />
    <Bone className="h-84 rounded-xl" />
    <Bone className="mt-3 h-16 rounded-lg" />
  </Skeleton>
);

function Report() {
  const today = useToday();
  const { sessions, status, loadMore } = useHistory();

  if (sessions.length === 0) {
    return (
      <ScrollBody>
        <StateView
          icon="stats-chart-outline"
          title="Your progress starts with your first session"
          message="Every minute that you meditate, breathe, rest or move is counted here.">
          <Button label="Find a session" onPress={() => openSection('Meditate')} />
        </StateView>
      </ScrollBody>
    );
  }
  return (
    <Grid
      items={linesOf(sessions, today)}
      Cell={HistoryLine}
      columns={1}
      subject="history"
      header={
        <>
          <Overview />
          <Heading className="pt-6">History</Heading>
        </>
      }
      footer={
        <>
          {status === 'loading' && <RowsSkeleton rows={2} />}
          {status === 'failed' && (
            <Banner
              message="Couldn't load older sessions"
              action={{ label: 'Retry', onPress: loadMore }}
            />
          )}
        </>
      }
      onEndReached={status === 'idle' ? loadMore : undefined}
    />
  );
}

export function ProgressScreen() {
  return (
    <Screen title="Progress" leading="menu">
      <WhenLoaded what="your progress" skeleton={skeleton}>
        <Report />
      </WhenLoaded>
    </Screen>
  );
}
