import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { createApiError, type ApiError } from './errors';

/** The store's thunk argument. */
export interface ApiContext {
  httpClient: AxiosInstance;
  /** The last response that had an ETag, by query cache key. */
  responseCache: Map<string, { etag: string; data: unknown }>;
}

interface ApiRequest extends Pick<AxiosRequestConfig, 'url' | 'method' | 'params' | 'headers' | 'responseType'> {
  body?: unknown;
}

/** A query whose response had an ETag is revalidated with it. After a 304, the query's `data` keeps its identity. */
const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async ({ body, headers, ...config }, queryApi) => {
  const { httpClient, responseCache } = queryApi.extra as ApiContext;
  const cacheKey = queryApi.type === 'query' ? queryApi.queryCacheKey : undefined;
  const cachedResponse = cacheKey ? responseCache.get(cacheKey) : undefined;
  try {
    const response = await httpClient.request({
      ...config,
      data: body,
      headers: { 'If-None-Match': cachedResponse?.etag, ...headers },
      signal: queryApi.signal,
    });
    if (response.status === 304) {
      return { data: cachedResponse?.data };
    }
    const etag: unknown = response.headers.etag;
    if (cacheKey && typeof etag === 'string') {
      responseCache.set(cacheKey, { etag, data: response.data });
    }
    return { data: response.data };
  } catch (error) {
    return { error: createApiError(error) };
  }
};

/** generated.ts injects the endpoints. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
});
