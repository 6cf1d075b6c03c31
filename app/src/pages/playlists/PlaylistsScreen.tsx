import type { Playlist } from '@fernhour/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Caption } from '@components/library/Caption';
import { PlaylistCover } from '@components/library/PlaylistCover';
import { PlaylistNameForm } from '@components/library/PlaylistNameForm';
import { RowGrid } from '@components/library/RowGrid';
import { WhenLoaded } from '@components/library/WhenLoaded';
import { Screen, ScrollBody } from '@components/Screen';
import { StateView } from '@components/StateView';
import { Button, IconButton } from '@components/ui/button';
import { Pressable } from '@components/ui/pressable';
import { Sheet } from '@components/ui/sheet';
import { go } from '@navigation/navigate';
import { play } from '@navigation/play';
import { useLibrary } from '@store/library';
import { PlaylistOptions } from './PlaylistOptions';
import { useEntries } from './useEntries';

function PlaylistRow({ item: playlist }: { item: Playlist }) {
  const [optionsFor, setOptionsFor] = useState<string | null>(null);
  const { id, name } = playlist;
  const { available, summary } = useEntries(playlist);
  return (
    <View className="flex-row items-center rounded-xl bg-card pr-1 shadow-sm">
      <Pressable
        aria-label={`${name}, ${summary}`}
        className="flex-1 flex-row items-center gap-3 rounded-xl p-2"
        onPress={() => go('Playlist', { id })}>
        <PlaylistCover playlist={playlist} className="size-16 rounded-md" />
        <Caption title={name} detail={summary} />
      </Pressable>
      {available.length > 0 && (
        <IconButton
          variant="tinted"
          icon="play"
          label={`Play ${name}`}
          onPress={() => play(available, { label: name })}
        />
      )}
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${name}`}
        onPress={() => setOptionsFor(id)}
      />
      {optionsFor === id && (
        <PlaylistOptions playlist={playlist} onClose={() => setOptionsFor(null)} />
      )}
    </View>
  );
}

export function PlaylistsScreen() {
  const playlists = useLibrary((library) => library.playlists);
  const [creating, setCreating] = useState(false);
  const create = { icon: 'add', label: 'New playlist', onPress: () => setCreating(true) } as const;

  function openNew(id: string) {
    setCreating(false);
    go('Playlist', { id });
  }

  return (
    <Screen
      title="Playlists"
      leading="menu"
      actions={playlists.length > 0 && <IconButton variant="primary" {...create} />}>
      <WhenLoaded what="your playlists">
        {playlists.length > 0 ? (
          <RowGrid items={playlists} Cell={PlaylistRow} subject="playlists" />
        ) : (
          <ScrollBody>
            <StateView
              icon="albums-outline"
              title="Create your first playlist"
              message="Line up meditations, workouts and sounds, and play them in one go.">
              <Button {...create} />
            </StateView>
          </ScrollBody>
        )}
      </WhenLoaded>
      {creating && (
        <Sheet open title="New playlist" onClose={() => setCreating(false)}>
          <PlaylistNameForm onSaved={openNew} />
        </Sheet>
      )}
    </Screen>
  );
}
