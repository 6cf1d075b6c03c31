import { affirmationFor, dayPartAt } from '@fernhour/domain';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Landscape } from '@components/Landscape';
import { longDate } from '@components/progress/dayNames';
import { IconButton } from '@components/ui/button';
import { Icon } from '@components/ui/icon';
import { Pressable } from '@components/ui/pressable';
import { Heading, Text } from '@components/ui/text';
import { useProgress } from '@hooks/useProgress';
import { useTightFit } from '@hooks/useTightFit';
import { useToday } from '@hooks/useToday';
import { useWide } from '@hooks/useWide';
import { openMenu, openSection } from '@navigation/navigate';
import { useIsMember } from '@store/account';
import { useCatalogue } from '@store/catalogue';

function Streak() {
  const { streakDays } = useProgress();
  return (
    <Pressable
      aria-label={`${streakDays} day streak. Open Progress`}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-black/25 px-3.5"
      onPress={() => openSection('Progress')}>
      <Icon
        name={streakDays > 0 ? 'flame' : 'flame-outline'}
        size={18}
        color={streakDays > 0 ? 'flame' : 'onNight'}
      />
      <Text weight="bold" tone="onNight">
        {streakDays}
      </Text>
    </Pressable>
  );
}

/** Past this many characters, an affirmation is set a size smaller. */
const BRIEF = 80;

function Affirmation() {
  const wide = useWide();
  const today = useToday();
  const loading = useCatalogue((state) => state.status === 'loading');
  const text = useCatalogue(({ affirmations }) => affirmationFor(affirmations, today)?.text);
  const [large, small] = wide ? (['2xl', 'xl'] as const) : (['xl', 'lg'] as const);
  if (!text) return loading && <View className="h-28" />;
  return (
    <View
      className={`min-h-28 w-full max-w-xl justify-center gap-1.5 self-center px-3 ${wide ? 'pb-4' : 'pt-5'}`}>
      <Text size="sm" tone="onNight" className="text-center">
        Today&apos;s affirmation
      </Text>
      <Text
        size={text.length > BRIEF ? small : large}
        weight="bold"
        tone="onNight"
        className="text-center web:text-balance">
        {text}
      </Text>
    </View>
  );
}

export function Hero({ hour }: { hour: number }) {
  const wide = useWide();
  const { narrow } = useTightFit();
  const { top } = useSafeAreaInsets();
  const today = useToday();
  const member = useIsMember();
  return (
    <View
      className={`overflow-hidden ${wide ? 'rounded-2xl px-7 pb-36' : 'rounded-b-2xl px-4 pb-30'}`}
      style={{ paddingTop: wide ? 24 : top + 12 }}>
      <Landscape hour={hour} landHeight={wide ? 190 : 150} />
      <View className="flex-row items-center gap-2">
        {!wide && <IconButton variant="night" icon="menu" label="Open menu" onPress={openMenu} />}
        <View className="flex-1 pl-1">
          <Text size="sm" tone="onNight" numberOfLines={1}>
            {longDate(today)}
          </Text>
          <Heading level={1} size={wide ? 'xl' : 'lg'} tone="onNight">
            Good {dayPartAt(hour)}
          </Heading>
        </View>
        {member && <Streak />}
        {!(member && narrow) && (
          <IconButton
            variant="night"
            icon="search"
            label="Search"
            onPress={() => openSection('Search')}
          />
        )}
      </View>
      <Affirmation />
    </View>
  );
}
