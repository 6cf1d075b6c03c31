import { trainerInputSchema, type Stored, type TrainerInput } from '@fernhour/domain/editor';
import { zodResolver } from '@hookform/resolvers/zod';
import { TextField } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { RecordRoute } from '../forms/RecordRoute';
import { PictureCard } from '../forms/sideCards';
import { useRecordForm } from '../forms/useRecordForm';
import { LinkButton } from '../ui/Button';
import { Card } from '../ui/Card';

const BLANK: TrainerInput = { name: '', bio: '', photoId: null };

const resolver = zodResolver(trainerInputSchema);

function TrainerForm({ record }: { record: Stored<TrainerInput> }) {
  const editor = useRecordForm({ kind: 'trainer', record, resolver });
  return (
    <FormPage
      editor={editor}
      title={editor.base.values.name}
      aside={<PictureCard name="photoId" label="Photo" />}>
      <Card title="Details">
        <TextField name="name" label="Name" />
        <TextField
          name="bio"
          label="Bio"
          rows={5}
          hint="Members read this beside the trainer’s sessions."
        />
        {editor.base.version > 0 && (
          <LinkButton to={`/items?trainer=${record.id}`} icon="albums" className="self-start">
            See their items
          </LinkButton>
        )}
      </Card>
    </FormPage>
  );
}

export function TrainerPage() {
  return <RecordRoute kind="trainer" blank={BLANK} Form={TrainerForm} />;
}
