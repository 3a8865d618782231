import type { Thread, ThreadRequest, TicketType, Topic, Wanted } from '@chalet/core/wire/threads';
import type { UseFormReturn } from 'react-hook-form';
import { useDraftForm } from '../../store/drafts/use-draft-form';
import { useCreateThreadMutation } from '../../store/threads/endpoints';
import { submitter } from '../ui/form';

export interface TicketValues {
  ticketType: TicketType;
  bookingId: string | null;
  topic: Topic | null;
  text: string;
  photoUrls: string[];
  wanted: Wanted | null;
}

interface TicketForm {
  form: UseFormReturn<TicketValues>;
  submit(): Promise<void>;
}

function requestOf({ bookingId, topic, wanted, ...values }: TicketValues): ThreadRequest {
  const complaint = values.ticketType === 'complaint' && {
    topic: topic ?? undefined,
    wanted: wanted ?? undefined,
  };
  return { kind: 'ticket', bookingId: bookingId ?? undefined, ...values, ...complaint };
}

/** Each booking has a draft of its own, which is kept until the server has the ticket. */
export function useTicketForm(
  bookingId: string | null,
  onSent: (ticket: Thread) => void,
): TicketForm {
  const [createThread] = useCreateThreadMutation();
  const { form, drop } = useDraftForm<TicketValues>(`ticket:${bookingId ?? ''}`, {
    ticketType: 'complaint',
    bookingId,
    topic: null,
    text: '',
    photoUrls: [],
    wanted: null,
  });

  const submit = submitter(form, async (values) => {
    const ticket = await createThread(requestOf(values)).unwrap();
    drop();
    onSent(ticket);
  });
  return { form, submit };
}
