import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isNoConnectionError } from '@/apis/errors';
import {
  createInvitation,
  createShop,
  getPartner,
  listPartners,
  type NewShop,
  type PartnerDetail,
  type PartnerFilters,
  type PartnerPage,
  reactivateShop,
  removeStaffMember,
  resendInvitation,
  revokeInvitation,
  suspendShop,
} from '@/apis/partners';
import type { Shop } from '@/apis/shops';

import { shopKeys } from './useShops';

type PartnerMutation<Variables, Result = void> = UseMutationResult<Result, Error, Variables>;

const partnerKeys = {
  list: (filters: PartnerFilters) => [...shopKeys.all, 'admin', 'list', filters] as const,
  detail: (shopId: string) => [...shopKeys.all, 'admin', 'detail', shopId] as const,
};

export function usePartners(
  filters: PartnerFilters,
): UseInfiniteQueryResult<InfiniteData<PartnerPage>> {
  return useInfiniteQuery({
    queryKey: partnerKeys.list(filters),
    queryFn: ({ pageParam }) => listPartners(filters, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}

export function usePartner(shopId: string): UseQueryResult<PartnerDetail> {
  return useQuery({ queryKey: partnerKeys.detail(shopId), queryFn: () => getPartner(shopId) });
}

/** Refetches after a refusal too, which often means that the screen was out of date. */
function usePartnerMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
  handledErrorCodes: string[] = [],
): PartnerMutation<Variables, Result> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: (_result, error) => {
      if (!isNoConnectionError(error)) {
        void queryClient.invalidateQueries({ queryKey: shopKeys.all });
      }
    },
    meta: { handledErrorCodes },
  });
}

export function useCreateShop(): PartnerMutation<NewShop, Shop> {
  return usePartnerMutation(createShop, ['validation_error']);
}

export function useSuspendShop(shopId: string): PartnerMutation<string> {
  return usePartnerMutation((reason: string) => suspendShop(shopId, reason));
}

export function useReactivateShop(shopId: string): PartnerMutation<void> {
  return usePartnerMutation(() => reactivateShop(shopId));
}

export function useRemoveStaffMember(shopId: string): PartnerMutation<string> {
  return usePartnerMutation((userId: string) => removeStaffMember(shopId, userId));
}

export function useCreateInvitation(shopId: string): PartnerMutation<string> {
  return usePartnerMutation(
    (email: string) => createInvitation(shopId, email),
    ['email_taken', 'validation_error'],
  );
}

export function useResendInvitation(): PartnerMutation<string> {
  return usePartnerMutation(resendInvitation);
}

export function useRevokeInvitation(): PartnerMutation<string> {
  return usePartnerMutation(revokeInvitation);
}
