import { countOf } from '@fernhour/domain';
import { Icon } from '../ui/Icon';
import { useTransfers } from './transfers';

/** Says on every page that files are still being sent from this tab. */
export function UploadIndicator() {
  const count = useTransfers(
    (transfers) =>
      Object.values(transfers).filter((transfer) => transfer && !transfer.problem).length,
  );
  if (count === 0) return null;
  return (
    <p className="flex items-center gap-2.5 rounded-lg bg-accent-tint px-3 py-2.5 text-sm text-accent-ink">
      <Icon name="cloudUpload" className="motion-safe:animate-pulse" />
      <span>
        <b className="block font-semibold">Uploading {countOf(count, 'file')}</b>
        Keep this tab open.
      </span>
    </p>
  );
}
