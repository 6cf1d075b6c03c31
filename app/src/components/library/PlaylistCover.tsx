import type { Playlist } from '@fernhour/domain';
import { View } from 'react-native';
import { Cover } from '@components/Cover';
import { Icon } from '@components/ui/icon';
import { useCatalogue } from '@store/catalogue';

/** The playlist's first four pictures as a mosaic, or its first picture until it has four. */
export function PlaylistCover({ playlist, className }: { playlist: Playlist; className: string }) {
  const contentById = useCatalogue((catalogue) => catalogue.contentById);
  const pictures = playlist.items.flatMap(
    ({ contentId }) => contentById.get(contentId)?.thumbUrl ?? [],
  );
  const distinct = [...new Set(pictures)];
  const mosaic = distinct.length >= 4;
  return (
    <View
      className={`flex-row flex-wrap content-center justify-center overflow-hidden bg-accent-tint ${className}`}>
      {distinct.length === 0 && <Icon name="albums-outline" size={24} color="accentInk" />}
      {distinct.slice(0, mosaic ? 4 : 1).map((url) => (
        <Cover key={url} url={url} className={mosaic ? 'h-[50%] w-[50%]' : 'h-full w-full'} />
      ))}
    </View>
  );
}
