import { isPlayable } from '@fernhour/domain';
import { ItemRow } from '@components/catalogue/ItemRow';
import { Section } from '@components/Section';
import { IconButton } from '@components/ui/button';
import { useSubscribed } from '@hooks/useSubscribed';
import { openListed } from '@navigation/gates';
import { useIsMember } from '@store/account';
import { useCatalogue } from '@store/catalogue';
import { forgetWanted, useWanted } from '@store/wanted';

/** What the member was reaching for when sign-up or the Paywall came between. */
export function Wanted() {
  const id = useWanted((state) => state.id);
  const item = useCatalogue(({ contentById, recipeById }) =>
    id ? (contentById.get(id) ?? recipeById.get(id)) : undefined,
  );
  const member = useIsMember();
  const subscribed = useSubscribed();
  if (!item || !member || !isPlayable(item, subscribed)) return null;

  const open = () => {
    openListed(item);
    forgetWanted();
  };
  return (
    <Section title="Ready when you are">
      <ItemRow
        item={item}
        onPress={open}
        trailing={<IconButton icon="close" label="Dismiss" onPress={forgetWanted} />}
      />
    </Section>
  );
}
