import { useState } from 'react';
import type { ActionSheet, SheetContent } from './action-sheet';
import { Dialog } from './dialog';
import { Notice } from './notice';
import { LinkRow } from './rows';

export function useActionSheet(): ActionSheet {
  const [content, show] = useState<SheetContent | null>(null);
  return {
    show,
    dialog: content && (
      <Dialog title={content.title} onClose={() => show(null)}>
        {!!content.warning && <Notice tone="warning" text={content.warning} />}
        {content.actions.map(({ onPress, ...row }) => (
          <LinkRow
            key={row.label}
            onPress={() => {
              show(null);
              onPress();
            }}
            {...row}
          />
        ))}
      </Dialog>
    ),
  };
}
