import { mediaKindOf } from '@fernhour/domain';
import {
  BLANK_ITEM,
  itemInputSchema,
  mediaState,
  whyNotPublishable,
  type ItemInput,
  type Stored,
} from '@fernhour/domain/editor';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useWatch, type Resolver } from 'react-hook-form';
import { queryClient } from '../api/client';
import { rowsQuery } from '../api/records';
import { FormPage } from '../forms/FormPage';
import { RecordRoute } from '../forms/RecordRoute';
import { PictureCard, VisibilityCard } from '../forms/sideCards';
import { useRecordForm } from '../forms/useRecordForm';
import { assetQuery, useAsset } from '../uploads/useAsset';
import { BreathCard } from './BreathCard';
import { DetailsCard } from './DetailsCard';
import { MarkersCard } from './MarkersCard';
import { RecordingCard } from './RecordingCard';

/** The form remembers fields that the chosen type hides, so trying another type loses nothing. */
function asShown(item: ItemInput): ItemInput {
  const shown = mediaKindOf(item.type) === 'video' ? item : { ...item, style: null, segments: [] };
  if (item.type === 'breathwork') return { ...shown, mediaId: null, durationSec: null };
  if (!item.mediaId) return { ...shown, breathPattern: null };
  const file = queryClient.getQueryData(assetQuery(item.mediaId).queryKey);
  return { ...shown, breathPattern: null, durationSec: file?.durationSec ?? null };
}

const check = zodResolver(itemInputSchema);
const resolver: Resolver<ItemInput> = (item, ...rest) => check(asShown(item), ...rest);

function ItemForm({ record }: { record: Stored<ItemInput> }) {
  const editor = useRecordForm({ kind: 'item', record, resolver });
  const [type, mediaId] = useWatch({ control: editor.form.control, name: ['type', 'mediaId'] });
  const items = useQuery(rowsQuery('item')).data;
  const file = useAsset(mediaId).data ?? null;

  const media = mediaState(type, file);
  const oldFileId = items?.find((item) => item.id === record.id)?.playingId ?? null;
  const playingId = media.state === 'ready' || !mediaId ? mediaId : oldFileId;

  return (
    <FormPage
      editor={editor}
      title={editor.base.values.title}
      aside={
        <>
          <VisibilityCard obstacle={whyNotPublishable({ type, playingId, media })} />
          <PictureCard name="coverId" label="Cover" />
        </>
      }
      below={mediaKindOf(type) === 'video' && <MarkersCard file={file} />}>
      <DetailsCard items={items} />
      {type === 'breathwork' ? <BreathCard /> : <RecordingCard {...{ type, file, playingId }} />}
    </FormPage>
  );
}

export function ItemPage() {
  return <RecordRoute kind="item" blank={BLANK_ITEM} Form={ItemForm} />;
}
