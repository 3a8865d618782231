import { useTranslation } from 'react-i18next';
import { ActionSheetIOS } from 'react-native';
import type { ActionSheet } from './action-sheet';

/** The system's own sheet. A `Modal` that is closed under a system picker stays, and takes every touch. */
export function useActionSheet(): ActionSheet {
  const { t } = useTranslation();
  return {
    dialog: null,
    show: ({ title, warning, actions }) =>
      ActionSheetIOS.showActionSheetWithOptions(
        {
          title,
          message: warning,
          options: [...actions.map(({ label }) => label), t('common.cancel')],
          cancelButtonIndex: actions.length,
        },
        (chosen) => actions[chosen]?.onPress(),
      ),
  };
}
