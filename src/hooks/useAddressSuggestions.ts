import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { type AddressMatch, listAddresses } from '@/apis/addresses';

import { useDebouncedValue } from './useDebouncedValue';

const MIN_QUERY_LENGTH = 3;

interface AddressSuggestions {
  matches: AddressMatch[];
  isSearching: boolean;
  /** The search has ended and found nothing. */
  hasNoMatch: boolean;
  error: Error | null;
  retry: () => unknown;
}

export function useAddressSuggestions(text: string): AddressSuggestions {
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['addresses', debouncedQuery],
    queryFn: () => listAddresses(debouncedQuery),
    enabled: debouncedQuery.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });

  const isActive = query.length >= MIN_QUERY_LENGTH;
  const isSearching = isActive && (isFetching || query !== debouncedQuery);
  return {
    matches: (isActive && data) || [],
    isSearching,
    hasNoMatch: isActive && !isSearching && data?.length === 0,
    error: isActive ? error : null,
    retry: refetch,
  };
}
