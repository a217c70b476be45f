import { api, type RosterImport, type RosterPreviewRead, type RosterResultRead } from './generated';

/** The generated types declare an uploaded file as a string. */
type RosterUploadArgument = Omit<RosterImport, 'file'> & { file: File };

function createUploadRequest(url: string, { file, ...fields }: RosterUploadArgument) {
  const body = new FormData();
  body.append('file', file);
  for (const [name, value] of Object.entries(fields)) {
    body.append(name, String(value));
  }
  return { url, method: 'POST', body };
}

export const { usePreviewRosterFileMutation, useImportRosterFileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    previewRosterFile: build.mutation<RosterPreviewRead, { file: File }>({
      query: (argument) => createUploadRequest('/roster/preview', argument),
    }),
    importRosterFile: build.mutation<RosterResultRead, RosterUploadArgument>({
      query: (argument) => createUploadRequest('/roster/import', argument),
      invalidatesTags: ['users', 'stores', 'board'],
    }),
  }),
});
