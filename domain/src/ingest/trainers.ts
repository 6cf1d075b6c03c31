import { trainerInputSchema } from '../editor/inputs';
import { CellError, nameKey } from './cells/text';

interface Named {
  id: string;
  name: string;
}

/** Matches the names in a sheet to trainers, and collects those who are new. */
export class TrainerMatcher {
  readonly added: Named[] = [];
  private readonly names = new Map<string | null, string>();
  private readonly ids = new Map<string, string>();

  constructor(
    trainers: Named[],
    private readonly newId: () => string,
  ) {
    for (const trainer of trainers) this.remember(trainer);
  }

  nameOf(id: string | null): string {
    return this.names.get(id) ?? '';
  }

  idOf(cell: string): string {
    const known = this.ids.get(nameKey(cell));
    if (known) return known;
    const name = trainerInputSchema.shape.name.safeParse(cell);
    if (!name.success) throw new CellError(name.error.issues[0]?.message);
    const trainer = { id: this.newId(), name: name.data };
    this.added.push(trainer);
    this.remember(trainer);
    return trainer.id;
  }

  private remember({ id, name }: Named): void {
    this.names.set(id, name);
    this.ids.set(nameKey(name), id);
  }
}
