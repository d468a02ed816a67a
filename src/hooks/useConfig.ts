import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Config, getConfig } from '@/apis/config';

export function useConfig(): UseQueryResult<Config> {
  return useQuery({ queryKey: ['config'], queryFn: getConfig, meta: { isPersisted: true } });
}
