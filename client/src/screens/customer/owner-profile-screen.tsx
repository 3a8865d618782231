import Building from 'lucide-react-native/icons/building';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/button';
import { Section } from '../../components/ui/card';
import { LoadedScreen } from '../../components/ui/loaded-screen';
import { PagedList } from '../../components/ui/paged-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { OwnerCard } from '../../components/units/owner-card';
import { UnitCard, UnitCardSkeleton } from '../../components/units/unit-card';
import type { ScreenProps } from '../../navigation/routes';
import { useOwnerProfileQuery, useUnitsInfiniteQuery } from '../../store/units/endpoints';

export function OwnerProfileScreen({
  route,
  navigation,
}: ScreenProps<'OwnerProfile'>): ReactElement {
  const { t } = useTranslation();
  const { ownerGroupId } = route.params;
  const profile = useOwnerProfileQuery(ownerGroupId);
  const units = useUnitsInfiniteQuery({ ownerGroupId });
  const ask = (
    <Button
      icon={MessagesSquare}
      label={t('units.owner.ask')}
      onPress={() => navigation.navigate('NewInquiry', { ownerGroupId })}
    />
  );

  return (
    <LoadedScreen title={t('units.owner.title')} query={profile}>
      {(owner) => (
        <Screen title={t('units.owner.title')} footer={ask} scroll={false}>
          <PagedList
            grid
            query={units}
            header={
              <>
                <OwnerCard owner={owner} />
                <Section title={t('units.owner.units')} />
              </>
            }
            skeleton={<UnitCardSkeleton />}
            renderItem={(unit) => <UnitCard unit={unit} />}
            empty={<EmptyState icon={Building} title={t('units.owner.noUnits')} />}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
