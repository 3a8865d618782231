import type { Unit } from '@chalet/core/wire/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../ui/card';
import { Text, UserText } from '../ui/text';
import { AmenityList } from './amenity-list';
import { CancelTiers } from './cancel-tiers';
import { MapPin } from './map-pin';

/** What the owner says of a unit and its terms, in full: for a customer, or the agent approving it. */
export function UnitSections({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {!!unit.description && (
        <Section card title={t('units.about')}>
          <UserText variant="small">{unit.description}</UserText>
        </Section>
      )}
      {unit.amenities.length > 0 && (
        <Section card title={t('units.amenities')}>
          <AmenityList amenities={unit.amenities} />
        </Section>
      )}
      <Section card title={t('units.conditions')}>
        <UserText variant="small">{unit.policyText}</UserText>
      </Section>
      <Section card title={t('units.tiers.title')}>
        <CancelTiers tiers={unit.cancelTiers} />
        <Text variant="caption">{t('units.tiers.toWallet')}</Text>
      </Section>
      <Section card title={t('units.location')}>
        {!!unit.address && <UserText variant="small">{unit.address}</UserText>}
        <MapPin city={unit.city} lat={unit.lat} lng={unit.lng} />
      </Section>
    </>
  );
}
