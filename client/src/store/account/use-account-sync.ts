import { useEffect } from 'react';
import { useLanguage } from '../../i18n/use-language';
import { useOnline, useUser } from '../hooks';
import { useChangeAccountMutation, useMeQuery } from './endpoints';

/** Keeps the stored user fresh, and tells the server which language to word pushes in. */
export function useAccountSync(): void {
  useMeQuery();
  const [changeAccount] = useChangeAccountMutation();
  const language = useLanguage();
  const online = useOnline();
  const serverKnows = useUser()?.language === language;

  useEffect(() => {
    if (online && !serverKnows) void changeAccount({ language });
  }, [changeAccount, language, online, serverKnows]);
}
