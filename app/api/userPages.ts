import { api, type ListUsersApiArg, type UserPage } from './generated';

export const { useListUserPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listUserPages: build.infiniteQuery<UserPage, Omit<ListUsersApiArg, 'cursor'>, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.next_cursor },
      query: ({ queryArg, pageParam }) => ({ url: '/users', params: { ...queryArg, cursor: pageParam } }),
      providesTags: ['users'],
    }),
  }),
});
