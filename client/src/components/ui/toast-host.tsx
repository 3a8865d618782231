import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { toast, Toaster } from 'sonner-native';

export function ToastHost({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster position="top-center" visibleToasts={2} />
    </GestureHandlerRootView>
  );
}

export function presentToast(id: string, content: ReactElement, duration: number): void {
  toast.custom(content, { id, duration });
}

export function dismissToast(id?: string): void {
  toast.dismiss(id);
}
