import type { Booking } from '@chalet/core/wire/bookings';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AgreedTerms } from '../bookings/agreed-terms';
import { Card } from '../ui/card';
import { Dialog } from '../ui/dialog';
import { LinkRow } from '../ui/rows';

export function TermsLink({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('bookings.terms.agreed');
  return (
    <Card className="py-3">
      <LinkRow icon={ScrollText} label={title} onPress={() => setOpen(true)} />
      <Dialog open={open} title={title} onClose={() => setOpen(false)}>
        <AgreedTerms booking={booking} />
      </Dialog>
    </Card>
  );
}
