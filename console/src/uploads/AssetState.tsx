import { formatClock } from '@fernhour/domain';
import { formatBytes, type Asset } from '@fernhour/domain/ingest';
import { useMutation } from '@tanstack/react-query';
import { messageOf } from '../api/client';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { sendFile, type Transfer } from './transfers';
import { postAsset } from './useAsset';

interface Props {
  asset: Asset;
  transfer: Transfer | undefined;
}

export function stateLine({ asset, transfer }: Props): string {
  return {
    uploading: transfer
      ? `${formatBytes(transfer.sent)} of ${formatBytes(transfer.file.size)} uploaded`
      : 'Partly uploaded',
    queued: 'Uploaded, waiting to be processed',
    processing: `Processing, ${asset.progress}%`,
    ready: asset.durationSec ? `Ready · ${formatClock(asset.durationSec)}` : 'Ready',
    failed: 'Failed',
  }[asset.status];
}

function Failure({ asset }: { asset: Asset }) {
  const retry = useMutation({ mutationFn: () => postAsset(`/editor/assets/${asset.id}/retry`) });
  const button = (
    <Button icon="refresh" isPending={retry.isPending} onPress={() => retry.mutate()}>
      Retry
    </Button>
  );
  return (
    <Notice tone="danger" actions={asset.retryable && button}>
      {retry.error ? messageOf(retry.error) : asset.problem}
    </Notice>
  );
}

function Sending({ asset, transfer }: Props) {
  if (!transfer) {
    return (
      <Notice tone="warning">
        This upload has not finished. Choose the same file again, and it goes on from where it
        stopped.
      </Notice>
    );
  }
  const { file, sent, problem } = transfer;
  if (!problem) return <ProgressBar label="Uploading" value={(100 * sent) / file.size} />;
  const button = (
    <Button icon="refresh" onPress={() => void sendFile(asset, file)}>
      Resume
    </Button>
  );
  return (
    <Notice tone="danger" actions={button}>
      {problem}
    </Notice>
  );
}

/** An asset's progress or trouble and, once it is ready, its picture or sound. */
export function AssetState({ asset, transfer }: Props) {
  const { status, kind, fileName, progress, previewUrl } = asset;
  if (status === 'uploading') return <Sending asset={asset} transfer={transfer} />;
  if (status === 'failed') return <Failure asset={asset} />;
  if (!previewUrl) return <ProgressBar label="Processing" value={progress} />;
  if (kind === 'video') return null;
  return kind === 'cover' ? (
    <img
      src={previewUrl}
      alt={fileName}
      className="order-first aspect-3/2 max-h-56 w-full rounded-md bg-raised object-cover"
    />
  ) : (
    <audio
      src={previewUrl}
      aria-label={`Preview of ${fileName}`}
      controls
      loop={kind === 'loop'}
      preload="metadata"
      className="h-11 w-full"
    />
  );
}
