import type { ReactNode } from 'react';
import { Dialog as AriaDialog, Heading, Modal, ModalOverlay } from 'react-aria-components';
import { Button, IconButton } from './Button';

interface Props {
  title: string;
  /** Without it the dialog cannot be dismissed. */
  onClose?(): void;
  role?: 'dialog' | 'alertdialog';
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, onClose, role, children }: Props) {
  return (
    <ModalOverlay
      isOpen
      isDismissable={Boolean(onClose)}
      onOpenChange={() => onClose?.()}
      className="fixed inset-x-0 top-0 z-40 flex h-(--visual-viewport-height) items-center justify-center bg-black/50 p-4">
      <Modal className="max-h-full w-full max-w-lg overflow-auto rounded-2xl bg-card shadow-lg has-[[role=alertdialog]]:max-w-md">
        <AriaDialog role={role} className="flex flex-col gap-4 p-5 outline-none sm:p-6">
          <div className="flex items-start justify-between gap-3">
            <Heading slot="title" className="min-w-0 text-xl font-bold">
              {title}
            </Heading>
            {onClose && role !== 'alertdialog' && (
              <IconButton label="Close" icon="close" className="-m-2" onPress={onClose} />
            )}
          </div>
          {children}
        </AriaDialog>
      </Modal>
    </ModalOverlay>
  );
}

interface ConfirmProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isPending?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

/** Asks before something that cannot be undone. The safe answer has the focus. */
export function Confirm({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  isPending,
  onConfirm,
  onCancel,
  children,
}: ConfirmProps) {
  return (
    <Dialog role="alertdialog" title={title} onClose={onCancel}>
      <div className="space-y-3 text-muted">{children}</div>
      <div className="mt-1 flex flex-wrap gap-2 *:grow *:basis-36">
        <Button autoFocus onPress={onCancel}>
          {cancelLabel}
        </Button>
        <Button variant="danger" isPending={isPending} onPress={onConfirm}>
          {confirmLabel}
        </Button>
      </div>
    </Dialog>
  );
}
