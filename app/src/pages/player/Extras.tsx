import type { ContentSummary } from '@fernhour/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { FavoriteButton } from '@components/library/FavoriteButton';
import { QueueList } from '@components/player/QueueList';
import { SleepTimerButton, SleepTimerChoices } from '@components/player/SleepTimer';
import { Button } from '@components/ui/button';
import { usePlayer } from '@player/state';

type Panel = 'timer' | 'queue';

/** The timer and the queue open in place, on the dark ground: a sheet would light up a bedroom. */
export function Extras({ item }: { item: ContentSummary }) {
  const hasNext = usePlayer(({ queue, index }) => index < queue.length - 1);
  const [wanted, setWanted] = useState<Panel | null>(null);
  const panel = wanted === 'queue' && !hasNext ? null : wanted;
  const toggle = (which: Panel) => setWanted(panel === which ? null : which);
  const Content = panel === 'timer' ? SleepTimerChoices : QueueList;
  return (
    <View className="w-full max-w-md gap-3 self-center pt-1">
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        <SleepTimerButton open={panel === 'timer'} onPress={() => toggle('timer')} />
        <FavoriteButton itemKind="content" itemId={item.id} variant="nightPlain" size={44} />
        {hasNext && (
          <Button
            size="sm"
            variant={panel === 'queue' ? 'night' : 'nightPlain'}
            icon="list"
            label="Up next"
            aria-expanded={panel === 'queue'}
            onPress={() => toggle('queue')}
          />
        )}
      </View>
      {panel && (
        <View className="overflow-hidden rounded-xl bg-on-night/10">
          <Content onChosen={() => setWanted(null)} />
        </View>
      )}
    </View>
  );
}
