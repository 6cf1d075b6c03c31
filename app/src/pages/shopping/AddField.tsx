import { LIMITS } from '@fernhour/domain';
import { readTypedEntry } from '@fernhour/domain/kitchen';
import { useState } from 'react';
import { Button } from '@components/ui/button';
import { Input } from '@components/ui/input';
import { toast } from '@helper/toast';
import { addToList } from './edits';

export function AddField() {
  const [text, setText] = useState('');
  const typed = text.trim();

  function add() {
    if (!typed || !addToList([readTypedEntry(typed)], null)) return;
    toast(`Added ${typed}`);
    setText('');
  }

  return (
    <Input
      hideLabel
      label="Add an item"
      icon="add"
      placeholder="Add an item, like 2 lemons"
      autoComplete="off"
      enterKeyHint="done"
      blurOnSubmit={false}
      maxLength={LIMITS.ingredientItem}
      value={text}
      onChangeText={setText}
      onSubmitEditing={add}
      trailing={typed !== '' && <Button size="sm" variant="link" label="Add" onPress={add} />}
    />
  );
}
