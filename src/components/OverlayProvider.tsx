import type { ReactNode } from 'react';
import { DialogProvider } from './DialogProvider';
import { SheetProvider } from './SheetProvider';
import { ToastProvider } from './ToastProvider';

/** Hosts dialogs, toasts and sheets, in that order from the front. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  return (
    <DialogProvider>
      <ToastProvider>
        <SheetProvider>{children}</SheetProvider>
      </ToastProvider>
    </DialogProvider>
  );
}
