import type { PropsWithChildren, ReactElement } from 'react';
import { toast, Toaster } from 'sonner';

// The browser's own sonner keeps Reanimated and Gesture Handler out of the web bundle.
export function ToastHost({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <Toaster
        position="top-center"
        visibleToasts={1}
        offset={64}
        mobileOffset={{ top: 64, left: 0, right: 0 }}
        toastOptions={{ style: { width: '100%', pointerEvents: 'none' } }}
      />
    </>
  );
}

export function presentToast(id: string, content: ReactElement, duration: number): void {
  toast.custom(() => content, { id, duration });
}

export function dismissToast(id?: string): void {
  toast.dismiss(id);
}
