import Building from 'lucide-react-native/icons/building';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnUnitCard } from '../../components/owner-tools/own-unit-card';
import { Button } from '../../components/ui/button';
import { PagedList } from '../../components/ui/paged-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import type { ScreenProps } from '../../navigation/routes';
import { useOwnUnitsInfiniteQuery } from '../../store/units/managing';

export function OwnerUnitsScreen({ navigation }: ScreenProps<'OwnerUnits'>): ReactElement {
  const { t } = useTranslation();
  const units = useOwnUnitsInfiniteQuery();
  return (
    <Screen
      title={t('common.places.OwnerUnits')}
      actions={
        <Button
          small
          variant="ghost"
          icon={IdCard}
          label={t('common.places.GroupProfile')}
          onPress={() => navigation.navigate('GroupProfile')}
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('ownerTools.list.add')}
          onPress={() => navigation.navigate('UnitEditor')}
          className="lg:self-end"
        />
      }
      scroll={false}
      width="wide"
    >
      <PagedList
        grid
        query={units}
        renderItem={(unit) => <OwnUnitCard unit={unit} />}
        empty={
          <EmptyState
            icon={Building}
            title={t('ownerTools.list.emptyTitle')}
            text={t('ownerTools.list.emptyText')}
          />
        }
      />
    </Screen>
  );
}
