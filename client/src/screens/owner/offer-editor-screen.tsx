import type { Offer } from '@chalet/core/wire/units';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferDialog } from '../../components/owner-tools/offer-dialog';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { LoadedScreen } from '../../components/ui/loaded-screen';
import { LinkRow } from '../../components/ui/rows';
import { Screen } from '../../components/ui/screen';
import { Select } from '../../components/ui/select';
import { EmptyState } from '../../components/ui/states';
import { Text } from '../../components/ui/text';
import { useFormat } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { itemsOf } from '../../store/paged';
import { useUnitQuery } from '../../store/units/endpoints';
import { useOwnUnitsInfiniteQuery } from '../../store/units/managing';

export function OfferEditorScreen({ route, navigation }: ScreenProps<'OfferEditor'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { unitId } = route.params;
  const query = useUnitQuery(unitId);
  const otherUnits = itemsOf(useOwnUnitsInfiniteQuery().data).filter(({ id }) => id !== unitId);
  const [editing, setEditing] = useState<{ offer?: Offer } | null>(null);
  const add = (
    <Button icon={Plus} label={t('ownerTools.offers.add')} onPress={() => setEditing({})} />
  );

  return (
    <LoadedScreen title={t('units.offers')} query={query}>
      {(unit) => (
        <Screen title={t('units.offers')} footer={add} onRefresh={query.refetch}>
          <Select
            label={t('units.title')}
            options={[unit, ...otherUnits].map(({ id, name }) => ({ value: id, label: name }))}
            value={unitId}
            onChange={(chosen) => navigation.setParams({ unitId: chosen })}
          />
          {unit.offers.length === 0 && (
            <EmptyState
              icon={BadgePercent}
              title={t('ownerTools.offers.emptyTitle')}
              text={t('ownerTools.offers.emptyText')}
            />
          )}
          {unit.offers.map((offer) => (
            <Card key={offer.id} className="py-3">
              <LinkRow
                icon={BadgePercent}
                label={t('units.percentOff', { percent: offer.percentOff })}
                hint={format.dayRange(offer.startsOn, offer.endsOn)}
                onPress={() => setEditing({ offer })}
              />
            </Card>
          ))}
          {unit.offers.length > 1 && <Text variant="label">{t('ownerTools.offers.overlap')}</Text>}
          {editing && (
            <OfferDialog unit={unit} offer={editing.offer} onClose={() => setEditing(null)} />
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
