import { LIMITS } from '@chalet/core/limits';
import { CATEGORIES, UNIT_SORTS } from '@chalet/core/wire/units';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActiveFilters } from '../../components/search/active-filters';
import { FilterDialog } from '../../components/search/filter-dialog';
import { WhereAndWhen } from '../../components/search/where-and-when';
import { Button, IconButton } from '../../components/ui/button';
import { ChipChoice } from '../../components/ui/chip';
import { PagedList } from '../../components/ui/paged-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { Tabs } from '../../components/ui/tabs';
import { TextField } from '../../components/ui/text-field';
import { UnitCard, UnitCardSkeleton } from '../../components/units/unit-card';
import { useDebounced } from '../../lib/use-debounced';
import type { ScreenProps } from '../../navigation/routes';
import { useUnitsInfiniteQuery } from '../../store/units/endpoints';
import { readFilters, type SearchFilters } from '../../store/units/filters';

/** The filters live in the screen's address, so a search survives a reload and can be shared. */
export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const filters = readFilters(route.params);
  const results = useUnitsInfiniteQuery(filters);
  const [filtering, setFiltering] = useState(false);
  const [typed, setTyped] = useState(filters.q ?? '');
  const q = useDebounced(typed) || undefined;
  useEffect(() => navigation.setParams({ q }), [navigation, q]);

  function change(changed: SearchFilters): void {
    setFiltering(false);
    navigation.setParams(changed);
  }

  function clear(): void {
    setTyped('');
    change(readFilters({ sort: filters.sort }));
  }

  const toolbar = (
    <>
      <View className="flex-row gap-2 px-4">
        <TextField
          hideLabel
          icon={Search}
          label={t('units.search.byName')}
          placeholder={t('units.search.byName')}
          enterKeyHint="search"
          maxLength={LIMITS.nameLength}
          value={typed}
          onChangeText={setTyped}
          suffix={
            typed !== '' && (
              <IconButton icon={X} label={t('common.clear')} onPress={() => setTyped('')} />
            )
          }
          className="flex-1"
        />
        <Button
          small
          variant="tinted"
          icon={SlidersHorizontal}
          label={t('units.search.filters')}
          onPress={() => setFiltering(true)}
        />
      </View>
      <Tabs
        options={[
          { value: undefined, label: t('units.search.all') },
          ...CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) })),
        ]}
        value={filters.category}
        onChange={(category) => change({ category })}
      />
    </>
  );

  const header = (
    <View className="gap-2">
      <WhereAndWhen filters={filters} onChange={change} />
      <ActiveFilters filters={filters} onChange={change} />
      <ChipChoice
        hideLabel
        label={t('units.search.sortBy')}
        options={UNIT_SORTS.map((value) => ({ value, label: t(`units.search.sorts.${value}`) }))}
        value={filters.sort ?? 'newest'}
        onChange={(sort) => change({ sort })}
      />
    </View>
  );

  return (
    <Screen title={t('common.search')} toolbar={toolbar} scroll={false} width="wide">
      <PagedList
        grid
        query={results}
        header={header}
        skeleton={<UnitCardSkeleton />}
        renderItem={(unit) => <UnitCard unit={unit} from={filters.from} to={filters.to} />}
        empty={
          <EmptyState
            icon={SearchX}
            title={t('units.search.emptyTitle')}
            text={t('units.search.emptyText')}
          >
            <Button label={t('units.search.clear')} onPress={clear} />
          </EmptyState>
        }
      />
      {filtering && (
        <FilterDialog
          filters={filters}
          onApply={change}
          onClear={clear}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}
