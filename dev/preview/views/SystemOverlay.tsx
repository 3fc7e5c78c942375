import type {ReactNode} from 'react';
import {Modal} from 'react-native';

interface SystemOverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A `Modal`, so that it takes the focus from any modal that the app has open. */
export function SystemOverlay({
  label,
  onDismiss,
  children,
}: SystemOverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      <div className="system-backdrop" onClick={onDismiss} />
      {children}
    </Modal>
  );
}
