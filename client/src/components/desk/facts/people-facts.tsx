import type { Contact } from '@chalet/core/wire/common';
import type { CaseFile } from '@chalet/core/wire/desk';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { Button } from '../../ui/button';
import { PhoneLink } from '../../ui/phone-link';
import { Text } from '../../ui/text';
import { FactGroup } from './fact-group';

function Party({
  side,
  contact,
}: {
  side: CaseFile['requester']['role'];
  contact: Contact;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="max-w-full">
        <Text variant="caption">{t(`desk.facts.roles.${side}`)}</Text>
        <Text variant="small" className="font-semibold">
          {contact.name ?? t('common.deletedAccount')}
        </Text>
      </View>
      {contact.phone !== null && <PhoneLink phone={contact.phone} />}
    </View>
  );
}

export function PeopleFacts({
  file: { thread, requester, booking },
}: {
  file: CaseFile;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownerGroupId = booking?.ownerGroupId ?? thread.ownerGroupId;
  return (
    <FactGroup title={t('desk.facts.people')}>
      {booking ? (
        <>
          <Party side="customer" contact={booking.customer} />
          <Party side="owner" contact={booking.owner} />
        </>
      ) : (
        <Party side={requester.role} contact={requester} />
      )}
      {ownerGroupId !== null && (
        <Button
          small
          variant="tinted"
          icon={ReceiptText}
          label={t('desk.facts.statement')}
          onPress={() => navigation.navigate('Statement', { ownerGroupId })}
        />
      )}
    </FactGroup>
  );
}
