import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/** A bottom sheet. The backdrop, Android's back button and VoiceOver's escape call `onClose`. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactNode {
  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}
