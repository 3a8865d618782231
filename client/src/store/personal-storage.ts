import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStoredState, type Storage } from 'redux-persist';
import { sessionSlice, type Session } from './session/slice';

async function storedUserId(): Promise<string | undefined> {
  const session = await getStoredState({ key: sessionSlice.name, storage: AsyncStorage });
  return (session as Partial<Session> | undefined)?.user?.id;
}

/** Drops the record of who stored what, which leaves nothing readable and no trace of the user. */
export async function forgetAuthors(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.endsWith(':user')).map((key) => AsyncStorage.removeItem(key)),
  );
}

/**
 * Gives a value back only to the user who stored it. Signing out is not enough for that: two
 * tabs of one browser can hold two users, and they share one storage.
 */
export function personalStorage(currentUserId: () => string | undefined): Storage {
  return {
    async getItem(key) {
      const author = await AsyncStorage.getItem(`${key}:user`);
      return author === (await storedUserId()) ? AsyncStorage.getItem(key) : null;
    },
    setItem: (key, value) =>
      AsyncStorage.multiSet([
        [`${key}:user`, currentUserId() ?? ''],
        [key, value],
      ]),
    removeItem: (key) => AsyncStorage.multiRemove([key, `${key}:user`]),
  };
}
