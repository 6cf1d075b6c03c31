import type { ContentSummary, Playlist } from '@fernhour/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@components/Banner';
import { useListing } from '@components/catalogue/useListing';
import { Cover } from '@components/Cover';
import { ChoiceRow } from '@components/library/ChoiceRow';
import { useMembership } from '@components/library/useMembership';
import { Button } from '@components/ui/button';
import { Sheet } from '@components/ui/sheet';
import { Text } from '@components/ui/text';
import { useCatalogue } from '@store/catalogue';
import { useLibrary } from '@store/library';
import { FilterField } from './FilterField';
import { useMatcher } from './useMatcher';

const PAGE = 15;

function Candidate({
  item,
  ...choice
}: {
  item: ContentSummary;
  checked: boolean;
  onPress: () => void;
}) {
  const { length, byline, locked } = useListing(item);
  return (
    <ChoiceRow
      picture={<Cover url={item.thumbUrl} className="size-12 rounded-md" />}
      title={item.title}
      detail={`${locked ? 'Locked · ' : ''}${length} · ${byline}`}
      {...choice}
    />
  );
}

/** The whole catalogue: favourites first, then what was played lately, and last what is in already. */
function candidatesFor({ items }: Playlist): ContentSummary[] {
  const { contentById } = useCatalogue.getState();
  const { favorites, sessions } = useLibrary.getState();
  const ids = new Set([
    ...favorites.map(({ itemId }) => itemId),
    ...sessions.map(({ contentId }) => contentId),
    ...contentById.keys(),
  ]);
  const present = items.map(({ contentId }) => contentId);
  for (const id of present) ids.delete(id);
  return [...ids, ...present].flatMap((id) => contentById.get(id) ?? []);
}

export function AddItemsSheet({ playlist, onClose }: { playlist: Playlist; onClose: () => void }) {
  const [{ query, limit }, setSearch] = useState({ query: '', limit: PAGE });
  // Worked out once, so that rows stay put as they are ticked.
  const [candidates] = useState(() => candidatesFor(playlist));
  const found = candidates.filter(useMatcher(query));
  const { problem, choiceOf } = useMembership();
  const footer = (
    <>
      {problem && <Banner message={problem} />}
      <Button className="mt-2" label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet open title="Add items" onClose={onClose} footer={footer}>
      <FilterField
        label="Search the library"
        value={query}
        onChange={(text) => setSearch({ query: text, limit: PAGE })}
      />
      {/* Tall enough that the sheet keeps its size as the results narrow. */}
      <View className="min-h-150 gap-2">
        {found.slice(0, limit).map((item) => (
          <Candidate key={item.id} item={item} {...choiceOf(playlist, item.id)} />
        ))}
        {found.length > limit && (
          <Button
            variant="link"
            label="Show more"
            onPress={() => setSearch({ query, limit: limit + PAGE })}
          />
        )}
        {found.length === 0 && (
          <Text role="status" tone="muted" className="py-8 text-center">
            {`Nothing found for '${query.trim()}'`}
          </Text>
        )}
      </View>
    </Sheet>
  );
}
