import { apiClient } from './client';
import type { Schemas } from './types';

export type AuthResponse = Schemas['AuthResponse'];

export async function signUp(body: Schemas['SignUpRequest']): Promise<AuthResponse> {
  return (await apiClient.post<AuthResponse>('/auth/signup', body)).data;
}

export async function signIn(body: Schemas['SignInRequest']): Promise<AuthResponse> {
  return (await apiClient.post<AuthResponse>('/auth/signin', body)).data;
}

export async function requestResetCode(body: Schemas['ForgotPasswordRequest']): Promise<void> {
  await apiClient.post('/auth/forgot', body);
}

export async function resetPassword(body: Schemas['ResetPasswordRequest']): Promise<AuthResponse> {
  return (await apiClient.post<AuthResponse>('/auth/reset', body)).data;
}

export async function acceptInvitation(
  body: Schemas['AcceptInvitationRequest'],
): Promise<AuthResponse> {
  return (await apiClient.post<AuthResponse>('/auth/accept-invitation', body)).data;
}
