import { CATEGORY_OF, type Category } from '@fernhour/domain';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover } from '@components/Cover';
import { Landscape } from '@components/Landscape';
import { IconButton } from '@components/ui/button';
import { Heading, Text } from '@components/ui/text';
import { goBack } from '@navigation/navigate';
import { useAccount } from '@store/account';
import { useCatalogue } from '@store/catalogue';
import { useWanted } from '@store/wanted';

const SUNRISE = 6;

const FITS = {
  wide: { frame: 'flex-1 gap-12 pb-40', title: '3xl', line: 'lg', cover: 124, land: 280 },
  tall: { frame: 'gap-4 rounded-b-2xl pb-5', title: '2xl', line: 'md', cover: 84, land: 110 },
  short: { frame: 'rounded-b-2xl pb-14', title: 'xl', line: 'sm', cover: 0, land: 64 },
} as const;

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
export function Showcase({ fit }: { fit: keyof typeof FITS }) {
  const { frame, title, line, cover, land } = FITS[fit];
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
      className={`justify-center overflow-hidden px-5 ${frame}`}
      style={{ paddingTop: top + 56 }}>
      <Landscape hour={SUNRISE} landHeight={land} />
      <View className="absolute left-3" style={{ top: top + 8 }}>
        <IconButton icon="close" label="Close" variant="night" onPress={goBack} />
      </View>
      <View className="gap-1">
        <Heading level={1} size={title} tone="onNight" className="text-center">
          {returning ? 'Welcome back' : 'Unlock all of Fernhour'}
        </Heading>
        <Text size={line} tone="onNight" numberOfLines={2} className="text-center">
          {wanted ? `Start with “${wanted.title}”` : 'Calmer days, stronger body, deeper sleep'}
        </Text>
      </View>
      {cover > 0 && (
        <CoverFan urls={shown.flatMap((listed) => listed?.thumbUrl ?? [])} size={cover} />
      )}
    </View>
  );
}
