import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { DialogProvider } from './DialogProvider';
import { ToastProvider } from './ToastProvider';

/** Hosts dialogs, toasts and sheets, in that order from the front. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  return (
    <DialogProvider>
      <ToastProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ToastProvider>
    </DialogProvider>
  );
}
