import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAdapters } from '@/adapters/context';
import {
  changePassword,
  deleteAccount,
  getDataExport,
  getMe,
  updateProfile,
  type User,
} from '@/apis/account';
import type { Schemas } from '@/apis/types';
import { addVehicle, deleteVehicle, updateVehicle, type VehicleInput } from '@/apis/vehicles';
import { endSession } from '@/store/session';

type UserMutation<Variables> = UseMutationResult<User, Error, Variables>;

export const meKeys = { all: ['me'] as const };

export function useMe(): UseQueryResult<User> {
  return useQuery({ queryKey: meKeys.all, queryFn: getMe, meta: { isPersisted: true } });
}

function useUserMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<User>,
): UserMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(user) {
      queryClient.setQueryData(meKeys.all, user);
      // Only a fetch updates the copy that is kept for offline use.
      void queryClient.invalidateQueries({ queryKey: meKeys.all });
    },
    meta: { handledErrorCodes: ['validation_error'] },
  });
}

export function useUpdateProfile(): UserMutation<Schemas['UpdateProfileRequest']> {
  return useUserMutation(updateProfile);
}

/** Adds a vehicle, or edits the one with `vehicleId`. */
export function useSaveVehicle(vehicleId?: string): UserMutation<VehicleInput> {
  return useUserMutation((body) => (vehicleId ? updateVehicle(vehicleId, body) : addVehicle(body)));
}

export function useDeleteVehicle(): UserMutation<string> {
  return useUserMutation(deleteVehicle);
}

export function useChangePassword(): UseMutationResult<
  void,
  Error,
  Schemas['ChangePasswordRequest']
> {
  return useMutation({
    mutationFn: changePassword,
    meta: { handledErrorCodes: ['validation_error'] },
  });
}

export function useShareDataExport(): UseMutationResult<void, Error, void> {
  const { fileSharing } = useAdapters();
  return useMutation({
    mutationFn: async () =>
      fileSharing.shareFile({
        name: 'auvolant.json',
        mimeType: 'application/json',
        content: JSON.stringify(await getDataExport(), null, 2),
      }),
  });
}

export function useDeleteAccount(): UseMutationResult<
  void,
  Error,
  Schemas['DeleteAccountRequest']
> {
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => endSession(),
    meta: { handledErrorCodes: ['validation_error', 'active_orders'] },
  });
}
