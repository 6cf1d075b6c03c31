import type { LocalDate, Session } from '@fernhour/domain';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { Banner } from '@components/Banner';
import { RowsSkeleton } from '@components/catalogue/RowsSkeleton';
import { WhenLoaded } from '@components/library/WhenLoaded';
import { dayName } from '@components/progress/dayNames';
import { Screen, ScrollBody } from '@components/Screen';
import { StateView } from '@components/StateView';
import { Button } from '@components/ui/button';
import { Bone, Skeleton } from '@components/ui/skeleton';
import { Heading } from '@components/ui/text';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { useToday } from '@hooks/useToday';
import { openSection } from '@navigation/navigate';
import { Overview } from './Overview';
import { SessionRow } from './SessionRow';
import { useHistory } from './useHistory';

type Line = { key: string; day: LocalDate; session?: Session };

/** The sessions, with a heading wherever the day changes. */
const linesOf = (sessions: Session[]): Line[] =>
  sessions.flatMap((session, index) => {
    const { clientId: key, localDate: day } = session;
    const line = { key, day, session };
    return day === sessions[index - 1]?.localDate ? [line] : [{ key: `before ${key}`, day }, line];
  });

const skeleton = (
  <Skeleton className="gap-3">
    <Bone className="h-46 rounded-xl" />
    <Bone className="h-84 rounded-xl" />
    <Bone className="mt-3 h-16 rounded-lg" />
  </Skeleton>
);

function Report() {
  const today = useToday();
  const { side, bottom } = useScreenInsets();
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
    <FlashList
      data={linesOf(sessions)}
      keyExtractor={({ key }) => key}
      getItemType={({ session }) => (session ? 'session' : 'day')}
      renderItem={({ item: { day, session } }) => (
        <View className="pb-2">
          {session ? (
            <SessionRow session={session} />
          ) : (
            <Heading level={3} size="sm" weight="semibold" tone="muted" className="pt-2">
              {dayName(day, today)}
            </Heading>
          )}
        </View>
      )}
      ListHeaderComponent={
        <>
          <Overview />
          <Heading className="pt-6">History</Heading>
        </>
      }
      ListFooterComponent={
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
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: side, paddingBottom: bottom }}
    />
  );
}

export default function ProgressScreen() {
  return (
    <Screen title="Progress" leading="menu">
      <WhenLoaded what="your progress" skeleton={skeleton}>
        <Report />
      </WhenLoaded>
    </Screen>
  );
}
