import { apiClient } from './client';
import type { Schemas } from './types';

export type User = Schemas['UserResponse'];

export async function getMe(): Promise<User> {
  return (await apiClient.get<User>('/me')).data;
}

export async function updateProfile(body: Schemas['UpdateProfileRequest']): Promise<User> {
  return (await apiClient.patch<User>('/me', body)).data;
}

export async function changePassword(body: Schemas['ChangePasswordRequest']): Promise<void> {
  await apiClient.post('/me/password', body);
}

export async function getDataExport(): Promise<Schemas['DataExportResponse']> {
  return (await apiClient.get<Schemas['DataExportResponse']>('/me/export')).data;
}

export async function deleteAccount(body: Schemas['DeleteAccountRequest']): Promise<void> {
  await apiClient.delete('/me', { data: body });
}
