import type { AxiosRequestConfig } from 'axios';

import type { PickedFile } from '@/adapters/types';

import { apiClient } from './client';

/** A file of several megabytes needs more than the usual timeout on a mobile network. */
const TRANSFER_TIMEOUT_MS = 60_000;

type FileRequest = Pick<AxiosRequestConfig, 'method' | 'url' | 'params'>;

export async function uploadFile<Result>(request: FileRequest, file: PickedFile): Promise<Result> {
  const response = await apiClient.request<Result>({
    ...request,
    data: file.formData,
    // Without it axios declares a URL-encoded body, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return response.data;
}

/** Returns the body as bytes, which keeps the byte order mark of a CSV file. */
export async function downloadFile(request: FileRequest): Promise<Uint8Array<ArrayBuffer>> {
  const response = await apiClient.request<ArrayBuffer>({
    ...request,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}
