import { CATEGORY_OF, type Category } from '@fernhour/domain';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover } from '@components/Cover';
import { Landscape } from '@components/Landscape';
import { IconButton } from '@components/ui/button';
import { Heading, Text } from '@components/ui/text';
import { useWide } from '@hooks/useWide';
import { goBack } from '@navigation/navigate';
import { useAccount } from '@store/account';
import { useCatalogue } from '@store/catalogue';
import { useWanted } from '@store/wanted';

const SUNRISE = 6;

/** Where each cover lies, in cover widths from the centre. The first is on top. */
const FAN = [0, -0.82, 0.82, -1.56, 1.56];

function CoverFan({ urls, size }: { urls: string[]; size: number }) {
  // An even number would hang to one side.
  const places = FAN.slice(0, Math.max(0, urls.length - 1 + (urls.length % 2)));
  return (
    <View aria-hidden className="items-center" style={{ height: size * 1.1 }}>
      {places.map((place, index) => (
        <Cover
          key={place}
          url={urls[index] ?? null}
          className="absolute rounded-lg border-2 border-on-night"
          style={{
            width: size,
            height: size,
            zIndex: FAN.length - index,
            transform: [
              { translateX: place * size },
              { translateY: place ** 2 * size * 0.07 },
              { rotate: `${place * 8}deg` },
              { scale: 1 - Math.abs(place) * 0.17 },
            ],
          }}
        />
      ))}
    </View>
  );
}

/** The promise, over covers from the library with the one that the member wanted on top. */
export function Showcase() {
  const wide = useWide();
  const { top } = useSafeAreaInsets();
  const returning = useAccount(({ user }) => user?.entitlement.status !== 'none');
  const wantedId = useWanted(({ id }) => id ?? '');
  const { content, recipes, contentById, recipeById } = useCatalogue();

  const wanted = contentById.get(wantedId) ?? recipeById.get(wantedId);
  const paidIn = (category: Category) =>
    content.find((item) => !item.free && item !== wanted && CATEGORY_OF[item.type] === category);
  const shown = [
    wanted,
    paidIn('meditate'),
    paidIn('move'),
    recipes.find(({ free }) => !free),
    paidIn('sleep'),
    paidIn('breathe'),
  ];

  return (
    <View
      className={`justify-center overflow-hidden px-5 ${wide ? 'flex-1 gap-12 pb-40' : 'gap-4 rounded-b-2xl pb-5'}`}
      style={{ paddingTop: top + 56 }}>
      <Landscape hour={SUNRISE} landHeight={wide ? 280 : 110} />
      <View className="absolute left-3" style={{ top: top + 8 }}>
        <IconButton icon="close" label="Close" variant="night" onPress={goBack} />
      </View>
      <View className="gap-1">
        <Heading level={1} size={wide ? '3xl' : '2xl'} tone="onNight" className="text-center">
          {returning ? 'Pick up where you left off' : 'Unlock all of Fernhour'}
        </Heading>
        <Text size={wide ? 'lg' : 'md'} tone="onNight" numberOfLines={2} className="text-center">
          {wanted ? `Start with “${wanted.title}”` : 'Calmer days, stronger body, deeper sleep'}
        </Text>
      </View>
      <CoverFan urls={shown.flatMap((listed) => listed?.thumbUrl ?? [])} size={wide ? 124 : 84} />
    </View>
  );
}
