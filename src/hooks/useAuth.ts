import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  acceptInvitation,
  type AuthResponse,
  requestResetCode,
  resetPassword,
  signIn,
  signUp,
} from '@/apis/auth';
import type { Schemas } from '@/apis/types';
import { getLanguage } from '@/locales/i18n';
import { startSession } from '@/store/session';

type AuthMutation<Body> = UseMutationResult<AuthResponse, Error, Body>;

/** The route guards open the role's first screen once the session has started. */
function useAuthMutation<Body>(
  mutationFn: (body: Body) => Promise<AuthResponse>,
): AuthMutation<Body> {
  return useMutation({
    mutationFn,
    onSuccess: startSession,
    meta: { handledErrorCodes: ['validation_error', 'email_taken', 'invalid_credentials'] },
  });
}

export function useSignUp(): AuthMutation<Schemas['SignUpRequest']> {
  return useAuthMutation(signUp);
}

/** Also sends the app's language, so that notifications and emails match the screens. */
export function useSignIn(): AuthMutation<Schemas['SignInRequest']> {
  return useAuthMutation((body) => signIn({ ...body, language: getLanguage() }));
}

export function useResetPassword(): AuthMutation<Schemas['ResetPasswordRequest']> {
  return useAuthMutation(resetPassword);
}

export function useAcceptInvitation(): AuthMutation<Schemas['AcceptInvitationRequest']> {
  return useAuthMutation(acceptInvitation);
}

export function useRequestResetCode(): UseMutationResult<
  void,
  Error,
  Schemas['ForgotPasswordRequest']
> {
  return useMutation({
    mutationFn: requestResetCode,
    meta: { handledErrorCodes: ['validation_error'] },
  });
}
