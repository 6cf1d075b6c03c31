import { CATEGORY_LABELS, formatLength, wholeMinutes, type Session } from '@fernhour/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { Cover } from '@components/Cover';
import { Caption } from '@components/library/Caption';
import { Icon } from '@components/ui/icon';
import { Pressable } from '@components/ui/pressable';
import { Text } from '@components/ui/text';
import { useTightFit } from '@hooks/useTightFit';
import { openListed } from '@navigation/gates';
import { useCatalogue } from '@store/catalogue';

/** Rounded down like the week's total, so that the rows never add up to more. */
const timePlayed = (seconds: number) =>
  formatLength(seconds < 60 ? seconds : wholeMinutes(seconds) * 60);

/** A session keeps its place in history after its item has been hidden, but no longer opens it. */
export const SessionRow = memo(function SessionRow({ session }: { session: Session }) {
  const { contentId, title, category, secondsPlayed, durationSec, completed } = session;
  const item = useCatalogue(({ contentById }) => contentById.get(contentId));
  const { narrow } = useTightFit();
  const played = timePlayed(secondsPlayed) + (completed ? '' : ` of ${formatLength(durationSec)}`);
  const row = {
    'aria-label': `${title}, ${played}, ${completed ? 'completed' : 'not finished'}`,
    className: 'flex-row items-center gap-3 rounded-lg bg-card p-2 pr-4 shadow-sm',
    children: (
      <>
        <Cover url={item?.thumbUrl ?? null} className="size-12 rounded-md" />
        <Caption title={title} detail={`${played} · ${CATEGORY_LABELS[category]}`} />
        {completed && (
          <View className="flex-row items-center gap-1">
            <Icon name="checkmark-circle" size={16} color="accentInk" />
            {!narrow && (
              <Text size="xs" weight="semibold" tone="accentInk">
                Completed
              </Text>
            )}
          </View>
        )}
      </>
    ),
  };
  return item ? (
    <Pressable {...row} onPress={() => openListed(item)} />
  ) : (
    <View accessible role="group" {...row} />
  );
});
