import type { Favorite, ItemKind } from '@fernhour/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { RowGrid } from '@components/library/RowGrid';
import { SavedRow, titleOf } from '@components/library/SavedRow';
import { WhenLoaded } from '@components/library/WhenLoaded';
import { Screen, ScrollBody } from '@components/Screen';
import { StateView } from '@components/StateView';
import { Button, IconButton } from '@components/ui/button';
import { Chip } from '@components/ui/chip';
import { haptics } from '@helper/haptics';
import { toast } from '@helper/toast';
import { openSection } from '@navigation/navigate';
import { useCatalogue } from '@store/catalogue';
import { useLibrary } from '@store/library';
import { setFavorite, undoing } from '@store/writes';

const KINDS = [
  { kind: null, label: 'All' },
  { kind: 'content', label: 'Sessions' },
  { kind: 'recipe', label: 'Recipes' },
] as const;

function FavouriteRow({ item: { itemKind, itemId } }: { item: Favorite }) {
  const item = useCatalogue(({ contentById, recipeById }) =>
    (itemKind === 'recipe' ? recipeById : contentById).get(itemId),
  );

  function remove() {
    haptics.light();
    setFavorite(itemKind, itemId, false);
    toast('Removed from favourites', {
      action: undoing(() => setFavorite(itemKind, itemId, true)),
    });
  }

  return (
    <SavedRow item={item}>
      <IconButton
        variant="link"
        icon="heart"
        label={`Remove ${titleOf(item)} from favourites`}
        onPress={remove}
      />
    </SavedRow>
  );
}

function Favourites() {
  const favorites = useLibrary((library) => library.favorites);
  const [only, setOnly] = useState<ItemKind | null>(null);
  if (favorites.length === 0) {
    return (
      <ScrollBody>
        <StateView
          icon="heart-outline"
          title="Keep what you love here"
          message="Tap the heart on any session or recipe to find it again in a moment.">
          <Button label="Browse meditations" onPress={() => openSection('Meditate')} />
          <Button variant="link" label="Browse recipes" onPress={() => openSection('Eat')} />
        </StateView>
      </ScrollBody>
    );
  }

  const mixed = new Set(favorites.map(({ itemKind }) => itemKind)).size > 1;
  const chips = (
    <View role="radiogroup" aria-label="Show" className="flex-row flex-wrap gap-x-2">
      {KINDS.map(({ kind, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          selected={kind === only}
          onPress={() => setOnly(kind)}
        />
      ))}
    </View>
  );
  const shown = mixed && only ? favorites.filter(({ itemKind }) => itemKind === only) : favorites;
  return (
    <RowGrid
      items={shown.map((favorite) => ({ ...favorite, id: favorite.itemId }))}
      Cell={FavouriteRow}
      subject={only ?? 'all'}
      header={mixed && chips}
    />
  );
}

export function FavouritesScreen() {
  return (
    <Screen title="Favourites" leading="menu">
      <WhenLoaded what="your favourites">
        <Favourites />
      </WhenLoaded>
    </Screen>
  );
}
