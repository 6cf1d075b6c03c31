import type { ContentSummary } from '@fernhour/domain';
import { useState } from 'react';
import { IconButton, type IconButtonProps } from '@components/ui/button';
import { requireMember } from '@navigation/gates';
import { AddToPlaylistSheet } from './AddToPlaylistSheet';

interface AddToPlaylistButtonProps extends Pick<IconButtonProps, 'variant' | 'size'> {
  item: ContentSummary;
}

export function AddToPlaylistButton({
  item,
  variant = 'secondary',
  size,
}: AddToPlaylistButtonProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="add"
        label="Add to playlist"
        variant={variant}
        size={size}
        onPress={() => setOpen(requireMember(item))}
      />
      {open && <AddToPlaylistSheet item={item} onClose={() => setOpen(false)} />}
    </>
  );
}
