import { countOf, isPlayable, type Playlist } from '@fernhour/domain';
import { View } from 'react-native';
import { PlaylistCover } from '@components/library/PlaylistCover';
import { Button } from '@components/ui/button';
import { Heading, Text } from '@components/ui/text';
import { useSubscribed } from '@hooks/useSubscribed';
import { useWide } from '@hooks/useWide';
import { play } from '@navigation/play';
import { useEntries } from './useEntries';

export function PlaylistSummary({ playlist, onAdd }: { playlist: Playlist; onAdd: () => void }) {
  const wide = useWide();
  const subscribed = useSubscribed();
  const { entries, available, summary } = useEntries(playlist);
  const skipped = entries.length - available.filter((item) => isPlayable(item, subscribed)).length;
  const width = wide ? '' : 'grow px-4';
  const buttons = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        className={width}
        icon="play"
        label="Play all"
        onPress={() => play(available, { label: playlist.name })}
      />
      <Button className={width} variant="secondary" icon="add" label="Add items" onPress={onAdd} />
    </View>
  );
  return (
    <>
      <View className={`flex-row items-center ${wide ? 'gap-6' : 'gap-4'}`}>
        <PlaylistCover
          playlist={playlist}
          className={`rounded-xl ${wide ? 'size-40' : 'size-26'}`}
        />
        <View className="flex-1 gap-4">
          <View className="gap-0.5">
            <Heading size="xl" numberOfLines={3}>
              {playlist.name}
            </Heading>
            <Text tone="muted">{summary}</Text>
            {skipped > 0 && (
              <Text size="sm" tone="muted">
                {countOf(skipped, 'item')} will be skipped
              </Text>
            )}
          </View>
          {wide && buttons}
        </View>
      </View>
      {!wide && buttons}
    </>
  );
}
