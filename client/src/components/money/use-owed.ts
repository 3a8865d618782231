import { toHalalas, type Money } from '@chalet/core/money';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useRole } from '../../store/hooks';

/** Says who owes whom in words, so that nobody has to read it from a minus sign. */
export function useOwed(owed: Money): { who: string; sum: string } {
  const { t } = useTranslation();
  const reader = useRole() === 'agent' ? 'agent' : 'owner';
  const halalas = toHalalas(owed);
  const side = halalas > 0 ? 'due' : 'owing';
  return {
    who: halalas === 0 ? t('money.statement.even') : t(`money.statement.${reader}.${side}`),
    sum: useFormat().money(Math.abs(halalas)),
  };
}
