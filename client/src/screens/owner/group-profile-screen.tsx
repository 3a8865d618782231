import { GROUP_FIELDS } from '@chalet/core/input/owner-group';
import type { OwnerGroup, OwnerGroupRequest } from '@chalet/core/wire/owners';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveBar } from '../../components/owner-tools/save-bar';
import { Card, Section } from '../../components/ui/card';
import { FormField } from '../../components/ui/form';
import { LoadedScreen } from '../../components/ui/loaded-screen';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { toast } from '../../components/ui/toast';
import { OwnerSummary } from '../../components/units/owner-summary';
import { maskIban } from '../../lib/mask-iban';
import { useDraftForm } from '../../store/drafts/use-draft-form';
import { useOwnGroupQuery, useSaveGroupMutation } from '../../store/units/managing';

function GroupForm({ group }: { group: OwnerGroup }): ReactElement {
  const { t } = useTranslation();
  const [saveGroup] = useSaveGroupMutation();
  const { legalName, description, commercialRegNo, bankName } = group;
  const draft = useDraftForm('group', {
    legalName,
    description,
    commercialRegNo,
    bankName,
    iban: maskIban(group.iban),
  });
  const { control } = draft.form;

  async function save(details: OwnerGroupRequest): Promise<void> {
    await saveGroup(details).unwrap();
    toast.success(t('common.saved'));
  }

  return (
    <Screen
      title={t('common.places.GroupProfile')}
      footer={<SaveBar draft={draft} onSave={save} />}
    >
      <Card>
        <OwnerSummary owner={group} />
        {!group.verified && <Text variant="caption">{t('ownerTools.group.unverified')}</Text>}
      </Card>
      <Section card title={t('ownerTools.group.public')}>
        <FormField
          control={control}
          name="legalName"
          label={t('ownerTools.group.legalName')}
          parse={GROUP_FIELDS.legalName}
        />
        <FormField
          multiline
          optional
          control={control}
          name="description"
          label={t('ownerTools.description')}
          parse={GROUP_FIELDS.description}
        />
        <FormField
          optional
          leftToRight
          control={control}
          name="commercialRegNo"
          label={t('units.owner.commercialRegNo')}
          inputMode="numeric"
          parse={GROUP_FIELDS.commercialRegNo}
        />
      </Section>
      <Section card title={t('ownerTools.group.bank')}>
        <Text variant="caption">{t('ownerTools.group.bankHint')}</Text>
        <FormField
          optional
          control={control}
          name="bankName"
          label={t('ownerTools.group.bankName')}
          parse={GROUP_FIELDS.bankName}
        />
        <FormField
          optional
          leftToRight
          control={control}
          name="iban"
          label={t('ownerTools.group.iban')}
          placeholder="SA00 0000 0000 0000 0000 0000"
          autoCapitalize="characters"
          autoCorrect={false}
          mask={maskIban}
          parse={GROUP_FIELDS.iban}
        />
      </Section>
    </Screen>
  );
}

export function GroupProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LoadedScreen title={t('common.places.GroupProfile')} query={useOwnGroupQuery()}>
      {(group) => <GroupForm group={group} />}
    </LoadedScreen>
  );
}
