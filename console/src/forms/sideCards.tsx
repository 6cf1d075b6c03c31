import { useWatch } from 'react-hook-form';
import { Card } from '../ui/Card';
import { MediaField } from '../uploads/MediaField';
import { SwitchField, useField } from './fields';

/** `obstacle` says why it cannot be published yet. */
export function VisibilityCard({ obstacle }: { obstacle?: string | null }) {
  const [published, free] = useWatch({ name: ['published', 'free'] });
  const standing = published ? 'Members can find it.' : 'Only editors can see it.';
  return (
    <Card title="Visibility">
      <div className="-mt-2 space-y-2">
        <SwitchField
          name="published"
          label="Published"
          hint={obstacle ?? standing}
          isDisabled={Boolean(obstacle) && !published}
        />
        <SwitchField
          name="free"
          label="Free"
          hint={free ? 'Open to every account.' : 'Needs a trial or a subscription.'}
        />
      </div>
    </Card>
  );
}

export function PictureCard({ name, label }: { name: string; label: string }) {
  const { value, onChange, error } = useField(name);
  return (
    <Card title={label}>
      <MediaField hideLabel kind="cover" {...{ label, value, onChange, error }} />
    </Card>
  );
}
