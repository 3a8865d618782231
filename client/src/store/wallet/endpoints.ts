import { toHalalas, type Halalas } from '@chalet/core/money';
import type { Wallet } from '@chalet/core/wire/wallet';
import { api } from '../api';
import { paged, type Cursor } from '../paged';

const walletApi = api.injectEndpoints({
  endpoints: (build) => ({
    wallet: build.infiniteQuery<Wallet, void, Cursor>({
      ...paged(() => ({ url: '/wallet' })),
      providesTags: ['Wallet'],
    }),
    walletBalance: build.query<Halalas, void>({
      query: () => ({ url: '/wallet', params: { limit: 1 } }),
      transformResponse: (wallet: Wallet) => toHalalas(wallet.balance),
      providesTags: ['Wallet'],
    }),
  }),
});

export const { useWalletInfiniteQuery, useWalletBalanceQuery } = walletApi;
