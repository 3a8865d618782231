import { bestPercentOff } from '@chalet/core/booking/price';
import type { Unit } from '@chalet/core/wire/units';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReviewList } from '../../components/reviews/review-list';
import { Button } from '../../components/ui/button';
import { Card, Divider, Section } from '../../components/ui/card';
import { Icon } from '../../components/ui/icon';
import { LoadedScreen } from '../../components/ui/loaded-screen';
import { Fact } from '../../components/ui/rows';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { Gallery } from '../../components/units/gallery';
import { CATEGORY_ICONS } from '../../components/units/icons';
import { OfferRow } from '../../components/units/offer-row';
import { OwnerSummary } from '../../components/units/owner-summary';
import { Rating } from '../../components/units/stars';
import { UnitFacts } from '../../components/units/unit-facts';
import { UnitGone } from '../../components/units/unit-gone';
import { UnitPrice } from '../../components/units/unit-price';
import { UnitSections } from '../../components/units/unit-sections';
import { useFormat } from '../../i18n/format';
import { failureOf } from '../../lib/failure';
import type { ScreenProps } from '../../navigation/routes';
import { usePrefetchSchedule } from '../../store/bookings/use-prefetch-schedule';
import { answerOnly } from '../../store/select-result';
import { useUnitQuery } from '../../store/units/endpoints';

function Overview({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <View className="gap-1">
        <Text variant="heading" className="text-xl">
          {unit.name}
        </Text>
        <View className="flex-row items-center justify-between gap-3">
          <Fact
            icon={CATEGORY_ICONS[unit.category]}
            label={`${t(`common.category.${unit.category}`)} · ${format.city(unit.city)}`}
          />
          <Rating average={unit.ratingAvg} count={unit.ratingCount} />
        </View>
      </View>
      <Divider />
      <UnitFacts unit={unit} />
    </Card>
  );
}

export function UnitDetailScreen({ route, navigation }: ScreenProps<'UnitDetail'>): ReactElement {
  const { t } = useTranslation();
  const { unitId, from, to } = route.params;
  const query = useUnitQuery(unitId, { selectFromResult: answerOnly });
  const gone = failureOf(query.error).status === 404;
  usePrefetchSchedule(gone ? undefined : query.currentData, from);
  if (gone) return <UnitGone />;

  const footer = (unit: Unit): ReactElement => (
    <View className="flex-row items-center justify-between gap-3">
      <UnitPrice unit={from ? { ...unit, percentOff: bestPercentOff(unit.offers, from) } : unit} />
      <Button
        needsConnection
        label={t('units.chooseTime')}
        onPress={() => navigation.navigate('Schedule', { unitId, from, to })}
      />
    </View>
  );

  return (
    <LoadedScreen title={t('units.title')} query={query}>
      {(unit) => (
        <Screen title={unit.name} footer={footer(unit)} onRefresh={query.refetch}>
          <Gallery unit={unit} />
          <Overview unit={unit} />
          {unit.offers.length > 0 && (
            <Section card title={t('units.offers')}>
              {unit.offers.map((offer) => (
                <OfferRow key={offer.id} offer={offer} />
              ))}
              <Text variant="caption">{t('units.offerHint')}</Text>
            </Section>
          )}
          <UnitSections unit={unit} />
          <Card
            onPress={() => navigation.navigate('OwnerProfile', { ownerGroupId: unit.ownerGroupId })}
          >
            <OwnerSummary owner={unit.owner}>
              <Icon as={ChevronRight} color="quiet" mirrored />
            </OwnerSummary>
            <Text variant="caption">{t('units.owner.seeProfile')}</Text>
          </Card>
          {unit.ratingCount > 0 ? (
            <Section
              card
              title={t('units.reviews.title')}
              action={<Rating average={unit.ratingAvg} count={unit.ratingCount} />}
            >
              <ReviewList unitId={unitId} />
            </Section>
          ) : (
            <Section card title={t('units.reviews.title')}>
              <Text variant="label">{t('units.reviews.none')}</Text>
            </Section>
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
