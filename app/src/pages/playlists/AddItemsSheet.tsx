import type { ContentSummary, Playlist } from '@fernhour/domain';
import { useMemo, useState } from 'react';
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

/** The whole catalogue, led by the member's favourites and then what they played lately. */
function useCandidates(): ContentSummary[] {
  const contentById = useCatalogue((catalogue) => catalogue.contentById);
  // Read once, so that rows stay put while the sheet is open.
  const [{ favorites, sessions }] = useState(useLibrary.getState);
  return useMemo(() => {
    const known = [
      ...favorites.map(({ itemId }) => itemId),
      ...sessions.map(({ contentId }) => contentId),
    ];
    return [...new Set([...known, ...contentById.keys()])].flatMap(
      (id) => contentById.get(id) ?? [],
    );
  }, [contentById, favorites, sessions]);
}

export function AddItemsSheet({ playlist, onClose }: { playlist: Playlist; onClose: () => void }) {
  const [{ query, limit }, setSearch] = useState({ query: '', limit: PAGE });
  const found = useCandidates().filter(useMatcher(query));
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
