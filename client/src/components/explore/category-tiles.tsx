import { CATEGORIES, type Category } from '@chalet/core/wire/units';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { unitsApi } from '../../store/units/endpoints';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { CategoryArt } from './category-art';

const GROUNDS: Record<Category, string> = {
  chalet: 'bg-info-tint',
  pitch: 'bg-success-tint',
  hall: 'bg-danger-tint',
};

export function CategoryTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  // Asked for at the tap, the results would queue behind Explore's photos on a slow connection.
  useEffect(() => {
    for (const category of CATEGORIES) {
      void dispatch(unitsApi.endpoints.units.initiate({ category }, { subscribe: false }));
    }
  }, [dispatch]);

  return (
    <View className="flex-row gap-3">
      {CATEGORIES.map((category) => (
        <Card
          key={category}
          className="flex-1 gap-0 overflow-hidden p-0"
          onPress={() => navigation.navigate('Search', { category })}
        >
          <View className={cn('items-center pb-2 pt-3', GROUNDS[category])}>
            <CategoryArt category={category} />
          </View>
          <Text variant="small" align="center" className="pt-1.5 font-bold">
            {t(`common.categories.${category}`)}
          </Text>
          <Text aria-hidden variant="caption" align="center" className="-mt-1 px-1 pb-1.5">
            {t(`units.explore.alsoIn.${category}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}
