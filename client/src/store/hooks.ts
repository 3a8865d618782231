import type { Role, User } from '@chalet/core/wire/accounts';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, RootState, store } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<typeof store>();

export function useUser(): User | null {
  return useAppSelector((state) => state.session.user);
}

export function useToken(): string | null {
  return useAppSelector((state) => state.session.token);
}

export function useOnline(): boolean {
  return useAppSelector((state) => state.offline.online);
}

/** Until a role is known, the app wears the customer's look. */
export function useRole(): Role {
  return useAppSelector((state) => state.session.user?.role ?? 'customer');
}
