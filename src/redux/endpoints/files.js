import { api } from '../api';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_FILE_COUNT = 10;

/** @returns {import('../../api/client').ApiRequest} A request that answers with an Attachment. */
export function createUploadRequest({ file, isVoice, onProgress }) {
  return { url: '/files', method: 'POST', params: { voice: isVoice }, file, onProgress };
}

const filesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes `{file, isVoice, onProgress}`, where `file` is a LocalFile. */
    uploadFile: build.mutation({ query: createUploadRequest }),
  }),
});

export const { useUploadFileMutation } = filesApi;
