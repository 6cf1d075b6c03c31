import {
  Text,
  UNSTABLE_Toast as Toast,
  UNSTABLE_ToastContent as ToastContent,
  UNSTABLE_ToastQueue as ToastQueue,
  UNSTABLE_ToastRegion as ToastRegion,
} from 'react-aria-components';
import { IconButton } from './Button';

const queue = new ToastQueue<string>();

/** A passing confirmation. It replaces the one before. */
export function toast(message: string): void {
  queue.clear();
  queue.add(message, { timeout: 5000 });
}

export function Toasts() {
  return (
    <ToastRegion
      queue={queue}
      className="fixed top-2 left-1/2 z-50 w-max max-w-[calc(100%-128px)] -translate-x-1/2 rounded-2xl lg:top-5">
      {({ toast }) => (
        <Toast
          toast={toast}
          className="flex items-center gap-1 rounded-2xl bg-night pl-5 text-on-night shadow-lg ring ring-on-night/15">
          <ToastContent className="min-w-0 py-2 font-semibold">
            <Text slot="title">{toast.content}</Text>
          </ToastContent>
          <IconButton slot="close" label="Dismiss" icon="close" />
        </Toast>
      )}
    </ToastRegion>
  );
}
