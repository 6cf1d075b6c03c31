import type { ItemKind } from '@fernhour/domain';
import { IconButton, type IconButtonProps } from '@components/ui/button';
import { haptics } from '@helper/haptics';
import { requireMember } from '@navigation/gates';
import { useLibrary } from '@store/library';
import { setFavorite } from '@store/writes';

interface FavoriteButtonProps extends Pick<IconButtonProps, 'variant' | 'size'> {
  itemKind: ItemKind;
  itemId: string;
}

export function FavoriteButton({
  itemKind,
  itemId,
  variant = 'secondary',
  size,
}: FavoriteButtonProps) {
  const saved = useLibrary(({ favorites }) =>
    favorites.some((favorite) => favorite.itemId === itemId),
  );

  function toggle() {
    if (!requireMember({ id: itemId })) return;
    haptics.light();
    setFavorite(itemKind, itemId, !saved);
  }

  return (
    <IconButton
      icon={saved ? 'heart' : 'heart-outline'}
      label={saved ? 'Remove from favourites' : 'Add to favourites'}
      variant={saved && variant === 'secondary' ? 'tinted' : variant}
      size={size}
      onPress={toggle}
    />
  );
}
