import type {
  AccountChange,
  DeletionPreview,
  OtpRequest,
  ProfileRequest,
  ServerConfig,
  SignedIn,
  User,
  VerifyRequest,
} from '@chalet/core/wire/accounts';
import { api } from '../api';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    serverConfig: build.query<ServerConfig, void>({ query: () => '/config' }),
    me: build.query<User, void>({ query: () => '/me' }),
    requestCode: build.mutation<null, OtpRequest>({
      query: (body) => ({ url: '/auth/otp', method: 'POST', body }),
    }),
    verifyCode: build.mutation<SignedIn, VerifyRequest>({
      query: (body) => ({ url: '/auth/verify', method: 'POST', body }),
    }),
    createProfile: build.mutation<User, ProfileRequest>({
      query: (body) => ({ url: '/auth/profile', method: 'POST', body, once: true }),
    }),
    changeAccount: build.mutation<User, AccountChange>({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
    }),
    signOut: build.mutation<null, void>({
      query: () => ({ url: '/auth/sign-out', method: 'POST', timeout: 5000 }),
    }),
    deletionPreview: build.query<DeletionPreview, void>({
      query: () => '/me/deletion',
      keepUnusedDataFor: 0,
    }),
    deleteAccount: build.mutation<null, { acceptLoss: boolean }>({
      query: (params) => ({ url: '/me', method: 'DELETE', params }),
    }),
  }),
});

export const {
  useServerConfigQuery,
  useMeQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useCreateProfileMutation,
  useChangeAccountMutation,
  useSignOutMutation,
  useDeletionPreviewQuery,
  useDeleteAccountMutation,
} = accountApi;
