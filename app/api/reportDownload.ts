import { fileAccess } from '@/device/files';

import type { ApiContext } from './baseApi';
import { createApiError } from './errors';
import { api, type ExportReportApiArg } from './generated';

// The largest export has 200,000 rows.
const DOWNLOAD_TIMEOUT_MS = 60_000;
// Excel needs it to read UTF-8, and the browser removes it when it decodes the response.
const BYTE_ORDER_MARK = '\uFEFF';

export const { useDownloadReportMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Saves the file itself, which keeps its content out of the store. */
    downloadReport: build.mutation<null, ExportReportApiArg>({
      async queryFn({ scopeId, ...params }, { extra }) {
        try {
          const { data, headers } = await (extra as ApiContext).httpClient.get<string>('/reports/export', {
            params: { ...params, scope_id: scopeId },
            timeout: DOWNLOAD_TIMEOUT_MS,
          });
          const fileName = /filename="(.+)"/.exec(String(headers['content-disposition']))?.[1];
          fileAccess?.saveFile(fileName ?? 'report.csv', BYTE_ORDER_MARK + data);
          return { data: null };
        } catch (error) {
          return { error: createApiError(error) };
        }
      },
    }),
  }),
});
