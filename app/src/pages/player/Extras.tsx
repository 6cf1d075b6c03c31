import type { ContentSummary } from '@fernhour/domain';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { AddToPlaylistButton } from '@components/library/AddToPlaylistButton';
import { FavoriteButton } from '@components/library/FavoriteButton';
import { QueueList } from '@components/player/QueueList';
import { SleepTimerButton, SleepTimerChoices } from '@components/player/SleepTimer';
import { IconButton } from '@components/ui/button';
import { useHasNext } from '@player/state';

type Panel = 'timer' | 'queue';

const LOOKS = {
  stacked: { frame: 'gap-3 pt-1', row: 'justify-between', panel: 'bg-on-night/10' },
  docked: {
    frame: 'min-w-58 flex-1',
    row: 'justify-end',
    panel: 'absolute right-0 bottom-14 w-85 border border-on-night/15 bg-night shadow-lg',
  },
};

/** The timer and the queue open in place, on the dark ground: a sheet would light up a bedroom. */
export function Extras({ item, docked }: { item: ContentSummary; docked?: boolean }) {
  const hasNext = useHasNext();
  const [wanted, setWanted] = useState<Panel | null>(null);
  const timerButton = useRef<View>(null);
  const panel = wanted === 'queue' && !hasNext ? null : wanted;
  const toggle = (which: Panel) => setWanted(panel === which ? null : which);
  const Content = panel === 'timer' ? SleepTimerChoices : QueueList;
  const look = LOOKS[docked ? 'docked' : 'stacked'];

  function close() {
    setWanted(null);
    timerButton.current?.focus();
  }

  return (
    <View className={look.frame}>
      <View className={`flex-row items-center ${look.row}`}>
        <FavoriteButton itemKind="content" itemId={item.id} variant="nightPlain" />
        <SleepTimerButton
          ref={timerButton}
          open={panel === 'timer'}
          onPress={() => toggle('timer')}
        />
        {hasNext ? (
          <IconButton
            variant={panel === 'queue' ? 'night' : 'nightPlain'}
            icon="list"
            label="Up next"
            aria-expanded={panel === 'queue'}
            onPress={() => toggle('queue')}
          />
        ) : (
          <AddToPlaylistButton item={item} variant="nightPlain" />
        )}
      </View>
      {panel && (
        <View className={`overflow-hidden rounded-xl ${look.panel}`}>
          <Content onChosen={close} />
        </View>
      )}
    </View>
  );
}
