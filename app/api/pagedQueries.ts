import { api, type ListQueueEventsApiArg, type ListUpsApiArg, type QueueEventPage, type UpPage } from './generated';

type Cursor = string | null;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { next_cursor: Cursor }) => lastPage.next_cursor,
};

/** The code generator does not emit infinite queries. */
export const { useListUpPagesInfiniteQuery, useListEventPagesInfiniteQuery } = api.injectEndpoints({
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
  }),
});
