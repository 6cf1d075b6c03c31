import { countOf, type ContentSummary } from '@fernhour/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/ui/button';
import { Sheet } from '@components/ui/sheet';
import { toast } from '@helper/toast';
import { useLibrary } from '@store/library';
import { placePlaylistItem } from '@store/writes';
import { ChoiceRow } from './ChoiceRow';
import { PlaylistCover } from './PlaylistCover';
import { PlaylistNameForm } from './PlaylistNameForm';
import { useMembership } from './useMembership';

export function AddToPlaylistSheet({
  item,
  onClose,
}: {
  item: ContentSummary;
  onClose: () => void;
}) {
  const playlists = useLibrary((library) => library.playlists);
  const [naming, setNaming] = useState(playlists.length === 0);
  const { problem, choiceOf } = useMembership();

  function addToNew(id: string, name: string) {
    placePlaylistItem(id, item.id);
    onClose();
    toast(`Added to “${name}”`);
  }

  if (naming) {
    return (
      <Sheet open title="Add to a new playlist" onClose={onClose}>
        <PlaylistNameForm onSaved={addToNew} />
      </Sheet>
    );
  }

  const footer = (
    <>
      {problem && <Banner message={problem} />}
      <View className="flex-row gap-3 pt-2">
        <Button
          className="grow"
          variant="secondary"
          icon="add"
          label="New playlist"
          onPress={() => setNaming(true)}
        />
        <Button className="grow" label="Done" onPress={onClose} />
      </View>
    </>
  );
  return (
    <Sheet open title="Add to playlist" onClose={onClose} footer={footer}>
      <View className="gap-2">
        {playlists.map((playlist) => (
          <ChoiceRow
            key={playlist.id}
            picture={<PlaylistCover playlist={playlist} className="size-12 rounded-md" />}
            title={playlist.name}
            detail={countOf(playlist.items.length, 'item')}
            {...choiceOf(playlist, item.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
