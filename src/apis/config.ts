import { apiClient } from './client';
import type { Schemas } from './types';

export type Config = Schemas['ConfigResponse'];

export async function getConfig(): Promise<Config> {
  const response = await apiClient.get<Config>('/config');
  return response.data;
}
