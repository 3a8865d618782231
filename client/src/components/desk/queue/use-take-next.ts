import { useTranslation } from 'react-i18next';
import { useLazyMyMostPressingQuery, useTakeNextMutation } from '../../../store/desk/endpoints';
import { toast } from '../../ui/toast';

/** `takeNext` resolves with the id of the ticket to work on, or says why there is none. */
export function useTakeNext(): [takeNext: () => Promise<string | undefined>, taking: boolean] {
  const { t } = useTranslation();
  const [takeFromPool, { isLoading }] = useTakeNextMutation();
  const [findMine] = useLazyMyMostPressingQuery();

  async function takeNext(): Promise<string | undefined> {
    try {
      const ticket = (await takeFromPool().unwrap()) ?? (await findMine().unwrap());
      if (ticket?.turn === 'support') return ticket.id;
      toast.info(t('desk.queue.nothingToTake'));
    } catch (error) {
      toast.failure(error);
    }
    return undefined;
  }

  return [takeNext, isLoading];
}
