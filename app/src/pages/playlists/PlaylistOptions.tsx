import type { Playlist } from '@fernhour/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { PlaylistNameForm } from '@components/library/PlaylistNameForm';
import { Row, RowGroup } from '@components/Rows';
import { Button } from '@components/ui/button';
import { Sheet } from '@components/ui/sheet';
import { Text } from '@components/ui/text';
import { toast } from '@helper/toast';
import { deletePlaylist } from '@store/writes';

interface PlaylistOptionsProps {
  playlist: Playlist;
  onClose: () => void;
  onDeleted?: () => void;
}

/** One sheet holds all three steps, because iOS cannot show a modal while another is closing. */
export function PlaylistOptions({ playlist, onClose, onDeleted }: PlaylistOptionsProps) {
  const [step, setStep] = useState<'choose' | 'rename' | 'delete'>('choose');
  const titles = {
    choose: playlist.name,
    rename: 'Rename playlist',
    delete: `Delete “${playlist.name}”?`,
  };

  function confirmDeletion() {
    onClose();
    onDeleted?.();
    deletePlaylist(playlist.id);
    toast('Playlist deleted');
  }

  return (
    <Sheet open title={titles[step]} onClose={onClose}>
      {step === 'choose' && (
        <RowGroup>
          <Row icon="pencil-outline" title="Rename" onPress={() => setStep('rename')} />
          <Row
            icon="trash-outline"
            title="Delete playlist"
            destructive
            onPress={() => setStep('delete')}
          />
        </RowGroup>
      )}
      {step === 'rename' && <PlaylistNameForm playlist={playlist} onSaved={onClose} />}
      {step === 'delete' && (
        <>
          <Text tone="muted">
            It goes from all your devices. Your favourites and progress stay.
          </Text>
          <View className="flex-row gap-3">
            <Button className="flex-1" variant="secondary" label="Keep it" onPress={onClose} />
            <Button className="flex-1" variant="danger" label="Delete" onPress={confirmDeletion} />
          </View>
        </>
      )}
    </Sheet>
  );
}
