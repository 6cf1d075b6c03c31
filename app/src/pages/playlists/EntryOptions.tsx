import { REFUSALS, type Playlist } from '@fernhour/domain';
import { AccessibilityInfo, View } from 'react-native';
import { titleOf } from '@components/library/SavedRow';
import { Row, RowGroup } from '@components/Rows';
import { Button } from '@components/ui/button';
import { Sheet } from '@components/ui/sheet';
import { Text } from '@components/ui/text';
import { haptics } from '@helper/haptics';
import { toast } from '@helper/toast';
import { play } from '@navigation/play';
import { placePlaylistItem, removePlaylistItem, undoing } from '@store/writes';
import { useEntries, type Entry } from './useEntries';

interface EntryOptionsProps {
  playlist: Playlist;
  entry: Entry;
  onClose: () => void;
}

/** It stays open after a move, so that a keyboard or screen reader can move a row several places. */
export function EntryOptions({ playlist, entry: { contentId, item }, onClose }: EntryOptionsProps) {
  const { entries, available } = useEntries(playlist);
  const index = entries.findIndex((entry) => entry.contentId === contentId);
  const others = entries.filter((entry) => entry.contentId !== contentId);
  const describe = (place: number) => `Position ${place + 1} of ${entries.length}`;

  function putAt(place: number) {
    const refusal = placePlaylistItem(playlist.id, contentId, others[place - 1]?.contentId ?? null);
    if (refusal) return toast(REFUSALS[refusal], { tone: 'problem' });
    haptics.light();
    AccessibilityInfo.announceForAccessibility(describe(place));
  }

  function playFromHere() {
    onClose();
    play(available, {
      label: playlist.name,
      startIndex: available.findIndex(({ id }) => id === contentId),
    });
  }

  function remove() {
    onClose();
    removePlaylistItem(playlist.id, contentId);
    toast('Removed from playlist', { action: undoing(() => putAt(index)) });
  }

  return (
    <Sheet open title={titleOf(item)} onClose={onClose}>
      <Text role="status" size="sm" tone="muted" className="-mt-2">
        {describe(index)}
      </Text>
      <View className="flex-row gap-3">
        <Button
          size="sm"
          className="flex-1"
          variant="secondary"
          icon="arrow-up"
          label="Move up"
          disabled={index === 0}
          onPress={() => putAt(index - 1)}
        />
        <Button
          size="sm"
          className="flex-1"
          variant="secondary"
          icon="arrow-down"
          label="Move down"
          disabled={index === others.length}
          onPress={() => putAt(index + 1)}
        />
      </View>
      <RowGroup>
        {item && (
          <Row icon="play-outline" title="Play from here" trailing={null} onPress={playFromHere} />
        )}
        <Row
          icon="remove-circle-outline"
          title="Remove from playlist"
          destructive
          trailing={null}
          onPress={remove}
        />
      </RowGroup>
    </Sheet>
  );
}
