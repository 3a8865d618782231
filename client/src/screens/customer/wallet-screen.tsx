import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from '../../components/money/balance-card';
import { WalletEntryCard } from '../../components/money/wallet-entry-card';
import { Button } from '../../components/ui/button';
import { Section } from '../../components/ui/card';
import { PagedList } from '../../components/ui/paged-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { useGo } from '../../navigation/use-go';
import { useWalletInfiniteQuery } from '../../store/wallet/endpoints';

export function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const query = useWalletInfiniteQuery();
  const wallet = query.currentData?.pages[0];
  const header = wallet && (
    <>
      <BalanceCard balance={wallet.balance} />
      {wallet.items.length > 0 && <Section title={t('money.wallet.entries')} />}
    </>
  );
  const empty = (
    <EmptyState
      icon={PLACE_ICONS.Statement}
      title={t('money.wallet.empty')}
      text={t('money.wallet.emptyHint')}
    >
      <Button variant="tinted" label={t('money.wallet.spend')} onPress={() => go('Explore')} />
    </EmptyState>
  );
  return (
    <Screen title={t('common.places.Wallet')} scroll={false}>
      <PagedList
        query={query}
        header={header}
        renderItem={(entry) => <WalletEntryCard entry={entry} />}
        empty={empty}
      />
    </Screen>
  );
}
