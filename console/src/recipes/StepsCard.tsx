import type { RecipeInput } from '@fernhour/domain/editor';
import { useWatch } from 'react-hook-form';
import { TextField } from '../forms/fields';
import { Card } from '../ui/Card';
import { renderSteps } from './markdown';

export function StepsCard() {
  const source = useWatch<RecipeInput, 'stepsMd'>({ name: 'stepsMd' }).trim();
  return (
    <Card title="Method">
      <div className="grid grid-cols-1 gap-5 @xl:grid-cols-2">
        <TextField
          name="stepsMd"
          label="Steps"
          rows={9}
          hint="Markdown: start each step with “1.”, and use **bold** or *italics*. Pictures and HTML are not shown."
        />
        <section aria-label="Preview" className="flex flex-col gap-1.5">
          <h3 className="text-sm font-semibold">Preview</h3>
          <div className="grow overflow-x-auto rounded-lg bg-page p-4">
            {source ? (
              <div className="markdown" dangerouslySetInnerHTML={{ __html: renderSteps(source) }} />
            ) : (
              <p className="text-muted">The steps appear here as you write them.</p>
            )}
          </div>
        </section>
      </div>
    </Card>
  );
}
