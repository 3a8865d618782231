import type { Page } from '@chalet/core/wire/common';
import type {
  Badges,
  Notification,
  PushRegistration,
  ReadNotificationsRequest,
} from '@chalet/core/wire/notifications';
import { api } from '../api';
import { paged, type Cursor } from '../paged';

export const {
  useNotificationsInfiniteQuery,
  useLatestNotificationQuery,
  useBadgesQuery,
  useReadNotificationsMutation,
  useRegisterPushMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: build.infiniteQuery<Page<Notification>, void, Cursor>({
      ...paged(() => ({ url: '/notifications' })),
      providesTags: ['Notification'],
    }),
    latestNotification: build.query<Notification | null, void>({
      query: () => ({ url: '/notifications', params: { limit: 1 } }),
      transformResponse: ({ items }: Page<Notification>) => items[0] ?? null,
      providesTags: ['Notification'],
    }),
    badges: build.query<Badges, void>({ query: () => '/badges', providesTags: ['Badges'] }),
    readNotifications: build.mutation<unknown, ReadNotificationsRequest>({
      query: (body) => ({ url: '/notifications/read', method: 'POST', body }),
      invalidatesTags: ['Notification', 'Badges'],
    }),
    registerPush: build.mutation<unknown, PushRegistration>({
      query: (body) => ({ url: '/push/register', method: 'POST', body }),
    }),
  }),
});
