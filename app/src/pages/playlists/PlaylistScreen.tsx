import type { Playlist } from '@fernhour/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { WhenLoaded } from '@components/library/WhenLoaded';
import { Screen, ScrollBody } from '@components/Screen';
import { StateView } from '@components/StateView';
import { Button, IconButton } from '@components/ui/button';
import { motion } from '@navigation/chunks';
import { lazyScreen } from '@navigation/lazyScreen';
import { openSection, returnTo } from '@navigation/navigate';
import type { ScreenProps } from '@navigation/routes';
import { useLibrary } from '@store/library';
import { placePlaylistItem } from '@store/writes';
import { AddItemsSheet } from './AddItemsSheet';
import { EntryOptions } from './EntryOptions';
import { FilterField } from './FilterField';
import { PlaylistOptions } from './PlaylistOptions';
import { PlaylistSummary } from './PlaylistSummary';
import { useEntries } from './useEntries';
import { useMatcher } from './useMatcher';

const EntryList = lazyScreen(motion, (code) => code.EntryList);

function Contents({ playlist, onAdd }: { playlist: Playlist; onAdd: () => void }) {
  const { entries } = useEntries(playlist);
  const [filter, setFilter] = useState('');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = entries.find(({ contentId }) => contentId === chosenId);
  const query = filter.trim();
  const matches = useMatcher(query);

  if (entries.length === 0) {
    return (
      <ScrollBody>
        <StateView
          icon="albums-outline"
          title={playlist.name}
          message="Nothing here yet. Add meditations, workouts and sounds in the order you want them.">
          <Button icon="add" label="Add items" onPress={onAdd} />
        </StateView>
      </ScrollBody>
    );
  }
  return (
    <>
      <EntryList
        entries={query ? entries.filter(({ item }) => item && matches(item)) : entries}
        draggable={!query && entries.length > 1}
        onMove={(contentId, after) => placePlaylistItem(playlist.id, contentId, after)}
        onOptions={setChosenId}
        header={
          <View className="gap-4 pt-2 pb-2.5">
            <PlaylistSummary playlist={playlist} onAdd={onAdd} />
            <FilterField label="Filter this playlist" value={filter} onChange={setFilter} />
          </View>
        }
        whenEmpty={
          <StateView
            icon="search"
            title={`Nothing found for '${query}'`}
            message="Try a word from a title, or a trainer's name."
          />
        }
      />
      {chosen && (
        <EntryOptions playlist={playlist} entry={chosen} onClose={() => setChosenId(null)} />
      )}
    </>
  );
}

function Gone() {
  return (
    <ScrollBody>
      <StateView
        icon="albums-outline"
        title="This playlist isn't here"
        message="It may have been deleted, or it belongs to another account.">
        <Button label="See your playlists" onPress={() => openSection('Playlists')} />
      </StateView>
    </ScrollBody>
  );
}

export function PlaylistScreen({ route }: ScreenProps<'Playlist'>) {
  const playlist = useLibrary(({ playlists }) =>
    playlists.find(({ id }) => id === route.params.id),
  );
  const [sheet, setSheet] = useState<'options' | 'add' | null>(null);
  const close = () => setSheet(null);
  return (
    <Screen
      title="Playlist"
      measure="reading"
      actions={
        playlist && (
          <IconButton
            icon="ellipsis-vertical"
            label="Playlist options"
            onPress={() => setSheet('options')}
          />
        )
      }>
      <WhenLoaded what="this playlist" measure="reading">
        {playlist ? <Contents playlist={playlist} onAdd={() => setSheet('add')} /> : <Gone />}
      </WhenLoaded>
      {playlist && sheet === 'add' && <AddItemsSheet playlist={playlist} onClose={close} />}
      {playlist && sheet === 'options' && (
        <PlaylistOptions
          playlist={playlist}
          onClose={close}
          onDeleted={() => returnTo('Playlists')}
        />
      )}
    </Screen>
  );
}
