import { countOf } from '@fernhour/domain';
import { View } from 'react-native';
import { WeekStrip } from '@components/progress/WeekStrip';
import { Button, IconButton } from '@components/ui/button';
import { Card } from '@components/ui/card';
import { Heading, Text } from '@components/ui/text';
import { useProgress } from '@hooks/useProgress';
import { go, openSection } from '@navigation/navigate';
import { useIsMember } from '@store/account';
import { useLibrary } from '@store/library';

function SoFar() {
  const { weekMinutes } = useProgress();
  const status = useLibrary((library) => library.status);
  const lines = {
    loading: 'Counting your minutes…',
    failed: "Couldn't load your progress",
    ready:
      weekMinutes > 0
        ? `${countOf(weekMinutes, 'minute')} so far`
        : 'Finish a session to tick off today',
  };
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Heading>Your week</Heading>
          <Text size="sm" tone="muted">
            {lines[status]}
          </Text>
        </View>
        <IconButton
          variant="tinted"
          icon="chevron-forward"
          label="See your progress"
          onPress={() => openSection('Progress')}
        />
      </View>
      <WeekStrip />
    </>
  );
}

function Join() {
  return (
    <>
      <View className="gap-1">
        <Heading>Make Fernhour yours</Heading>
        <Text size="sm" tone="muted">
          Play free sessions and start a streak.
        </Text>
      </View>
      <Button variant="tinted" label="Create a free account" onPress={() => go('SignUp')} />
    </>
  );
}

/** A member's week at a glance. A visitor is invited to start one. */
export function YourWeek({ className = '' }: { className?: string }) {
  const member = useIsMember();
  return (
    <Card className={`justify-between gap-3 ${className}`}>{member ? <SoFar /> : <Join />}</Card>
  );
}
