import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { Modal } from './Modal';
import { useScreenBeneath } from './useScreenBeneath';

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
  const inFront = useScreenBeneath(open, onClose);
  const still = useReducedMotion();
  const { top, bottom } = useSafeAreaInsets();
  const margin =
    align === 'center' ? { paddingTop: top + 20, paddingBottom: bottom + 20 } : { paddingTop: top };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={open && inFront}
      aria-label={title}
      animationType={still ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={`flex-1 items-center ${align === 'center' ? 'justify-center px-5' : 'justify-end'}`}
          style={margin}>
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
