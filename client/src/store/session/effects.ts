import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { Image } from 'expo-image';
import { i18n } from '../../i18n/i18n';
import { page } from '../../lib/page';
import { accountApi } from '../account/endpoints';
import { api } from '../api';
import { forgetAuthors } from '../personal-storage';
import { signedIn, signedOut, userChanged, type Session } from './slice';

const { verifyCode, me, createProfile, changeAccount, signOut, deleteAccount } =
  accountApi.endpoints;

export const sessionEffects = createListenerMiddleware<{ session: Session }>();

sessionEffects.startListening({
  matcher: verifyCode.matchFulfilled,
  effect: ({ payload }, { dispatch }) => void dispatch(signedIn(payload)),
});

for (const { matchFulfilled } of [me, createProfile, changeAccount]) {
  sessionEffects.startListening({
    matcher: matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(userChanged(payload)),
  });
}

// Someone handing over their phone must be able to sign out with no connection too.
sessionEffects.startListening({
  matcher: isAnyOf(signOut.matchFulfilled, signOut.matchRejected, deleteAccount.matchFulfilled),
  effect(_, { dispatch }) {
    dispatch(signedOut());
    page.forgetAddress();
  },
});

sessionEffects.startListening({
  actionCreator: signedOut,
  effect(_, { dispatch }) {
    dispatch(api.util.resetApiState());
    void forgetAuthors();
    // Private photos are cached in memory only.
    void Image.clearMemoryCache();
  },
});

sessionEffects.startListening({
  predicate: (_, now, before) => now.session.language !== before.session.language,
  effect(_, { dispatch, getState }) {
    void i18n.changeLanguage(getState().session.language);
    // The server words these.
    dispatch(api.util.invalidateTags(['Activity', 'Case', 'Notification']));
  },
});
