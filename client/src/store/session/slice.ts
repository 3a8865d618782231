import type { Language } from '@chalet/core/language';
import type { SignedIn, User } from '@chalet/core/wire/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEVICE_LANGUAGE } from '../../i18n/i18n';

export interface Session {
  token: string | null;
  user: User | null;
  language: Language;
}

const initialState: Session = { token: null, user: null, language: DEVICE_LANGUAGE };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (session, { payload }: PayloadAction<SignedIn>) => ({ ...session, ...payload }),
    signedOut: (session) => ({ ...session, token: null, user: null }),
    userChanged(session, { payload }: PayloadAction<User>) {
      // An answer can arrive after its user has left.
      if (session.user?.id === payload.id) session.user = payload;
    },
    languageChosen(session, { payload }: PayloadAction<Language>) {
      session.language = payload;
    },
  },
});

export const { signedIn, signedOut, userChanged, languageChosen } = sessionSlice.actions;
