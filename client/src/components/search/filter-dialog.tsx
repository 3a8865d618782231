import { lastBookableDay } from '@chalet/core/booking/slots';
import { accept, type Parsed } from '@chalet/core/input/parsed';
import { checkMaxPrice, FILTER_FIELDS } from '@chalet/core/input/unit';
import { CURRENCY } from '@chalet/core/money';
import { plusDays, type Day } from '@chalet/core/riyadh-time';
import { MOST_SEARCH_DAYS } from '@chalet/core/units/date-range';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { now } from '../../lib/clock';
import { readFilters, type SearchFilters } from '../../store/units/filters';
import { Button } from '../ui/button';
import { ChipChoice } from '../ui/chip';
import { DateField } from '../ui/date-field';
import { Dialog } from '../ui/dialog';
import { FormField, submitter } from '../ui/form';
import { Switch } from '../ui/toggles';
import { AmenityChoice } from '../units/amenity-choice';
import { CitySelect } from '../units/city-select';

const RATINGS = ['3', '4', '4.5'].map((value) => ({ value, label: value, icon: Star }));

type Parser = (typed: string) => Parsed<unknown>;

function orBlank(parse: Parser): Parser {
  return (typed) => (typed.trim() === '' ? accept(null) : parse(typed));
}

function latestEnd(from: Day): Day {
  const [longest, horizon] = [plusDays(from, MOST_SEARCH_DAYS - 1), lastBookableDay(now())];
  return longest < horizon ? longest : horizon;
}

interface FilterDialogProps {
  filters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
  onClear: () => void;
  onClose: () => void;
}

export function FilterDialog({
  filters,
  onApply,
  onClear,
  onClose,
}: FilterDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      city: filters.city ?? null,
      from: filters.from ?? '',
      to: filters.to ?? '',
      minPrice: filters.minPrice ?? '',
      maxPrice: filters.maxPrice ?? '',
      minArea: filters.minArea ?? '',
      capacity: filters.capacity ?? '',
      minRating: filters.minRating ?? '',
      amenities: filters.amenities?.split(',') ?? [],
      hasOffer: filters.hasOffer ?? false,
    },
  });
  const { control, setValue } = form;
  const { city, from, to, minRating, amenities, hasOffer } = form.watch();
  const any = t('units.search.any');
  const number = { control, placeholder: any, className: 'flex-1' };
  const price = { ...number, inputMode: 'decimal', suffix: CURRENCY[useLanguage()] } as const;
  const size = { ...number, inputMode: 'numeric', parse: orBlank(FILTER_FIELDS.size) } as const;

  function setFrom(day: Day): void {
    setValue('from', day);
    if (!day || to < day || to > latestEnd(day)) setValue('to', '');
  }

  function parseMaxPrice(typed: string): Parsed<number> {
    const [min, max] = [
      FILTER_FIELDS.price(form.getValues('minPrice')),
      FILTER_FIELDS.price(typed),
    ];
    return min.ok && max.ok ? checkMaxPrice(min.value, max.value) : max;
  }

  const apply = submitter(form, (values) =>
    onApply(readFilters({ ...filters, ...values, amenities: values.amenities.join(',') })),
  );

  const buttons = (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="outline" label={t('units.search.clear')} onPress={onClear} />
      <Button label={t('units.search.apply')} onPress={apply} className="grow" />
    </View>
  );

  return (
    <Dialog title={t('units.search.filters')} onClose={onClose} footer={buttons}>
      <CitySelect
        value={city}
        placeholder={any}
        onChange={(chosen) => setValue('city', chosen)}
        onClear={() => setValue('city', null)}
      />
      <View className="flex-row gap-3">
        <DateField
          label={t('units.search.from')}
          placeholder={any}
          className="flex-1"
          value={from}
          maxDay={lastBookableDay(now())}
          onChange={setFrom}
          onClear={() => setFrom('')}
        />
        {!!from && (
          <DateField
            label={t('units.search.to')}
            placeholder={t('units.search.sameDay')}
            className="flex-1"
            value={to}
            minDay={from}
            maxDay={latestEnd(from)}
            onChange={(day) => setValue('to', day)}
            onClear={() => setValue('to', '')}
          />
        )}
      </View>
      <View className="flex-row gap-3">
        <FormField
          {...price}
          name="minPrice"
          label={t('units.search.minPrice')}
          parse={orBlank(FILTER_FIELDS.price)}
        />
        <FormField
          {...price}
          name="maxPrice"
          label={t('units.search.maxPrice')}
          parse={orBlank(parseMaxPrice)}
        />
      </View>
      <View className="flex-row gap-3">
        <FormField {...size} name="capacity" label={t('units.search.capacity')} />
        <FormField
          {...size}
          name="minArea"
          label={t('units.search.minArea')}
          suffix={t('units.areaUnit')}
        />
      </View>
      <ChipChoice
        label={t('units.search.minRating')}
        options={[{ value: '', label: any }, ...RATINGS]}
        value={minRating}
        onChange={(rating) => setValue('minRating', rating)}
      />
      <Switch
        label={t('units.search.hasOffer')}
        checked={hasOffer}
        onChange={(checked) => setValue('hasOffer', checked)}
      />
      <AmenityChoice
        category={filters.category}
        value={amenities}
        onChange={(chosen) => setValue('amenities', chosen)}
      />
    </Dialog>
  );
}
