import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, isAnyOf, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Storage } from 'redux-persist';
import { api } from './api';
import { draftsSlice } from './drafts/slice';
import { offlineSlice } from './offline/slice';
import { personalStorage } from './personal-storage';
import { sessionEffects } from './session/effects';
import { sessionSlice, signedOut } from './session/slice';
import { outboxSlice } from './threads/outbox';

// A flush writes from inside the reducer, where the store cannot be read.
let userId: string | undefined;

/** Keeps the named fields of a slice on the phone, under `persist:<slice name>`. */
function persisted<State>(
  slice: { name: string; reducer: Reducer<State> },
  whitelist: (keyof State & string)[],
  options?: { storage?: Storage; throttle?: number },
): ReturnType<typeof persistReducer<State>> {
  const storage = personalStorage(() => userId);
  const config = { key: slice.name, storage, whitelist, timeout: 0, ...options };
  return persistReducer(config, slice.reducer);
}

const reducer = {
  api: api.reducer,
  session: persisted(sessionSlice, ['token', 'user', 'language'], { storage: AsyncStorage }),
  drafts: persisted(draftsSlice, ['byKey']),
  // Each write stores the whole cache, so answers that come close together share one.
  offline: persisted(offlineSlice, ['answers'], { throttle: 2000 }),
  outbox: persisted(outboxSlice, ['messages']),
};

export const store = configureStore({
  reducer,
  middleware: (defaults) =>
    // redux-persist's actions and an upload's progress callback hold functions, and Immer already
    // freezes the state.
    defaults({ serializableCheck: false, immutableCheck: false })
      .prepend(sessionEffects.middleware)
      .concat(api.middleware),
});

store.subscribe(() => (userId = store.getState().session.user?.id));

export const persistor = persistStore(store);

// The app may be closed straight after either.
sessionEffects.startListening({
  matcher: isAnyOf(signedOut, api.internalActions.onFocusLost),
  effect: () => void persistor.flush(),
});

export type RootState = ReturnType<typeof store.getState>;
export type AppDispatch = typeof store.dispatch;
