import {
  api,
  type ListQueueEventsApiArg,
  type ListReportRunsApiArg,
  type ListUpsApiArg,
  type ListUsersApiArg,
  type QueueEventPage,
  type ReportRunPage,
  type UpPage,
  type UserPage,
} from './generated';

type Cursor = string | null;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { next_cursor: Cursor }) => lastPage.next_cursor,
};

/** The code generator does not emit infinite queries. */
export const {
  useListUpPagesInfiniteQuery,
  useListEventPagesInfiniteQuery,
  useListReportRunPagesInfiniteQuery,
  useListUserPagesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listUpPages: build.infiniteQuery<UpPage, Omit<ListUpsApiArg, 'cursor'>, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg: { repId, acceptedOnly, ...params }, pageParam }) => ({
        url: '/ups',
        params: { ...params, rep_id: repId, accepted_only: acceptedOnly, cursor: pageParam },
      }),
      providesTags: ['board'],
    }),
    listEventPages: build.infiniteQuery<QueueEventPage, Omit<ListQueueEventsApiArg, 'cursor'>, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg: { repId, ...params }, pageParam }) => ({
        url: '/queue/events',
        params: { ...params, rep_id: repId, cursor: pageParam },
      }),
      providesTags: ['board'],
    }),
    listReportRunPages: build.infiniteQuery<ReportRunPage, Omit<ListReportRunsApiArg, 'cursor'>, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg: { scope, scopeId }, pageParam }) => ({
        url: '/reports/runs',
        params: { scope, scope_id: scopeId, cursor: pageParam },
      }),
      providesTags: ['report_delivery'],
    }),
    listUserPages: build.infiniteQuery<UserPage, Omit<ListUsersApiArg, 'cursor'>, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({ url: '/users', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['users'],
    }),
  }),
});
