import { REFUSALS, type Playlist } from '@fernhour/domain';
import { playlistInputSchema } from '@fernhour/domain/schemas';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormInput } from '@components/FormInput';
import { Button } from '@components/ui/button';
import { haptics } from '@helper/haptics';
import { newId } from '@helper/ids';
import { savePlaylist } from '@store/writes';

interface PlaylistNameFormProps {
  /** The one to rename. Without it the form creates a playlist. */
  playlist?: Playlist;
  onSaved: (id: string, name: string) => void;
}

export function PlaylistNameForm({ playlist, onSaved }: PlaylistNameFormProps) {
  const [id] = useState(() => playlist?.id ?? newId());
  const { control, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(playlistInputSchema),
    defaultValues: { name: playlist?.name ?? '' },
  });

  const submit = handleSubmit(({ name }) => {
    const refusal = savePlaylist(id, name);
    if (refusal) return setError('name', { message: REFUSALS[refusal] }, { shouldFocus: true });
    haptics.success();
    onSaved(id, name);
  });

  return (
    <>
      <FormInput
        control={control}
        name="name"
        label="Playlist name"
        placeholder="Evening wind-down"
        autoComplete="off"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button label={playlist ? 'Save' : 'Create'} onPress={submit} />
    </>
  );
}
