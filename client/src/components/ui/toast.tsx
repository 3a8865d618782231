import { nanoid } from '@reduxjs/toolkit';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { failureOf } from '../../lib/failure';
import { announce } from '../../lib/use-announcement';
import { Button } from './button';
import { Card } from './card';
import { IconTile } from './icon';
import { Text } from './text';
import { dismissToast, presentToast } from './toast-host';
import type { Tone } from './tones';

const RAISED = { boxShadow: '0 8px 28px rgba(15, 23, 42, 0.22)' };

interface Toast {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  text?: string;
  action?: { label: string; onPress: () => void };
}

function show({ icon, tone, title, text, action }: Toast): void {
  const id = nanoid();

  function act(): void {
    dismissToast(id);
    action?.onPress();
  }

  announce(title, text);
  presentToast(
    id,
    <Card aria-live="polite" className="mx-4 flex-row items-center p-3" style={RAISED}>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="small" numberOfLines={text ? 2 : undefined} className="font-semibold">
          {title}
        </Text>
        {!!text && (
          <Text variant="caption" numberOfLines={2}>
            {text}
          </Text>
        )}
      </View>
      {action && (
        <Button
          small
          variant="tinted"
          label={action.label}
          onPress={act}
          className="pointer-events-auto"
        />
      )}
    </Card>,
    tone === 'success' ? 2500 : 5000,
  );
}

/** A passing message. On Android an open dialog covers it, so a dialog shows its own errors. */
export const toast = {
  show,
  success: (title: string): void => show({ icon: CircleCheck, tone: 'success', title }),
  info: (title: string): void => show({ icon: Info, tone: 'info', title }),
  error: (title: string): void => show({ icon: CircleAlert, tone: 'danger', title }),
  failure: (error: unknown): void => toast.error(failureOf(error).message),
};
