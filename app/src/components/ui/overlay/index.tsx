import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, View } from 'react-native';
import { useReducedMotion } from '@hooks/useReducedMotion';

export interface OverlayProps {
  open: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop under sheets and dialogs. Escape, Android's Back and a tap outside close it. */
export function Overlay({
  open,
  title,
  onClose,
  children,
  align,
}: OverlayProps & { align: 'center' | 'bottom' }) {
  const still = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={open}
      aria-label={title}
      animationType={still ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={`flex-1 items-center ${align === 'center' ? 'justify-center p-5' : 'justify-end'}`}>
          <View
            className="absolute inset-0 bg-black/50"
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => {
              // A browser would otherwise pass the tap on to what lies beneath.
              event.preventDefault();
              if (Keyboard.isVisible()) Keyboard.dismiss();
              else onClose();
            }}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
