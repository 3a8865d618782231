import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACE_ICONS } from '../../navigation/place-icons';
import { useGo } from '../../navigation/use-go';
import { itemsOf } from '../../store/paged';
import { useOwnGroupQuery, useOwnUnitsInfiniteQuery } from '../../store/units/managing';
import { Card } from '../ui/card';
import { LinkRow } from '../ui/rows';

/** What a new owner has still to set up. Draws nothing once it is all done. */
export function FirstSteps(): ReactElement | null {
  const { t } = useTranslation();
  const go = useGo();
  const units = useOwnUnitsInfiniteQuery().data;
  const lacksUnits = units !== undefined && itemsOf(units).length === 0;
  const lacksBank = useOwnGroupQuery().data?.acceptsTransfer === false;
  if (!lacksUnits && !lacksBank) return null;
  return (
    <Card className="border-secondary/60 p-3">
      {lacksUnits && (
        <LinkRow
          icon={PLACE_ICONS.OwnerUnits}
          label={t('ownerBookings.home.firstUnit')}
          hint={t('ownerBookings.home.firstUnitHint')}
          onPress={() => go('UnitEditor')}
        />
      )}
      {lacksBank && (
        <LinkRow
          icon={Landmark}
          label={t('ownerBookings.home.addBank')}
          hint={t('ownerBookings.home.addBankHint')}
          onPress={() => go('GroupProfile')}
        />
      )}
    </Card>
  );
}
