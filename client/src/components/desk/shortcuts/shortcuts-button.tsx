import { leftToRight } from '@chalet/core/language';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { SHORTCUT_NAMES, SHORTCUTS } from './keys';
import { useShortcuts } from './use-shortcuts';

export function ShortcutsButton(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  useShortcuts({ help: () => setOpen(true) });

  return (
    <>
      <IconButton icon={Keyboard} label={t('desk.shortcuts.title')} onPress={() => setOpen(true)} />
      <Dialog open={open} title={t('desk.shortcuts.title')} onClose={() => setOpen(false)}>
        <Text variant="label">{t('desk.shortcuts.hint')}</Text>
        <View className="gap-1.5">
          {SHORTCUT_NAMES.map((name) => (
            <View key={name} className="flex-row items-center justify-between gap-4">
              <Text variant="small">{t(`desk.shortcuts.${name}`)}</Text>
              <Text
                align="center"
                className="min-w-8 rounded-md border border-outline bg-page px-2 py-0.5 text-xs font-bold"
              >
                {leftToRight(SHORTCUTS[name].cap)}
              </Text>
            </View>
          ))}
        </View>
      </Dialog>
    </>
  );
}
