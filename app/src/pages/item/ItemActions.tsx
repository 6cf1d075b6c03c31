import { continueList, formatLength, type ContentSummary } from '@fernhour/domain';
import { View } from 'react-native';
import { useListing } from '@components/catalogue/useListing';
import { AddToPlaylistButton } from '@components/library/AddToPlaylistButton';
import { FavoriteButton } from '@components/library/FavoriteButton';
import { Button } from '@components/ui/button';
import { ProgressBar } from '@components/ui/progress';
import { Text } from '@components/ui/text';
import { play } from '@navigation/play';
import { usePlayer } from '@player/state';
import { expectPlay } from '@player/upNext';
import { useLibrary } from '@store/library';

export function ItemActions({ item }: { item: ContentSummary }) {
  const { locked } = useListing(item);
  const sessions = useLibrary((state) => state.sessions);
  const inPlayer = usePlayer((state) => state.item?.id === item.id);
  const resume = locked
    ? undefined
    : continueList(sessions, new Map([[item.id, item]]))[0]?.session;

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <Button
          className="flex-1"
          icon={locked ? 'lock-closed' : 'play'}
          label={locked ? 'Unlock' : resume ? 'Resume' : 'Play'}
          onPressIn={() => expectPlay(item)}
          // On the web, onPressIn comes 50 ms late.
          onPointerDown={() => expectPlay(item)}
          onPress={() => play([item], { resume })}
        />
        <FavoriteButton itemKind="content" itemId={item.id} size={52} />
        <AddToPlaylistButton item={item} size={52} />
      </View>
      {resume && (
        <View className="-mb-2 min-h-11 flex-row items-center gap-3">
          <View className="flex-1">
            <ProgressBar label="Played" height={4} value={resume.positionSec / item.durationSec} />
          </View>
          <Text size="sm" tone="muted">
            {formatLength(item.durationSec - resume.positionSec)} left
          </Text>
          {!inPlayer && (
            <Button
              size="sm"
              variant="link"
              className="px-0"
              label="Start again"
              onPress={() => play([item])}
            />
          )}
        </View>
      )}
    </View>
  );
}
