import { createContext, use } from 'react';
import { Modal as NativeModal, type ModalProps } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const InsideModal = createContext(false);

/**
 * When two stacked modals close together, iOS dismisses only the upper one, and the other stays to
 * swallow every touch. So the upper one is a plain view above the window.
 */
export function Modal({ children, ...props }: ModalProps) {
  if (use(InsideModal)) return props.visible && <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <NativeModal {...props}>
      <InsideModal value>{children}</InsideModal>
    </NativeModal>
  );
}
