import { capitalise, STYLE_LABELS, TYPE_LABELS, type ContentSummary } from '@fernhour/domain';
import { DetailLayout } from '@components/catalogue/DetailLayout';
import { Facts } from '@components/catalogue/Facts';
import { NotListed } from '@components/catalogue/NotListed';
import { useListing } from '@components/catalogue/useListing';
import { Text } from '@components/ui/text';
import type { ScreenProps } from '@navigation/routes';
import { useCatalogue } from '@store/catalogue';
import { Companions } from './Companions';
import { ItemActions } from './ItemActions';
import { Related } from './Related';
import { TrainerCard } from './TrainerCard';

const kindOf = ({ type, style }: ContentSummary) =>
  style && style !== 'other' ? `${TYPE_LABELS[type]} · ${STYLE_LABELS[style]}` : TYPE_LABELS[type];

function Summary({ item }: { item: ContentSummary }) {
  const { length } = useListing(item);
  const equipment = capitalise(item.equipment.join(', '));
  return (
    <>
      <Facts
        facts={[
          item.type === 'sound'
            ? { icon: 'infinite-outline', text: 'Loops until you stop it' }
            : { icon: 'time-outline', text: length },
          (item.mediaKind === 'video' || equipment !== '') && {
            icon: 'barbell-outline',
            text: equipment || 'No equipment',
          },
        ]}
      />
      <ItemActions item={item} />
      {item.description !== '' && <Text>{item.description}</Text>}
    </>
  );
}

export function ItemScreen({ route }: ScreenProps<'Item'>) {
  const item = useCatalogue(({ contentById }) => contentById.get(route.params.id));
  if (!item) return <NotListed title="Session" />;
  return (
    <DetailLayout item={item} kind={kindOf(item)} summary={<Summary item={item} />}>
      <TrainerCard item={item} />
      <Companions item={item} />
      <Related item={item} />
    </DetailLayout>
  );
}
