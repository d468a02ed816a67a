import type { User } from './account';
import { apiClient } from './client';
import type { Schemas } from './types';

export type Vehicle = Schemas['VehicleResponse'];
export type VehicleInput = Schemas['VehicleRequest'];

/** The new vehicle is the `vehicle` of the returned user. */
export async function addVehicle(body: VehicleInput): Promise<User> {
  return (await apiClient.post<User>('/me/vehicles', body)).data;
}

export async function updateVehicle(vehicleId: string, body: VehicleInput): Promise<User> {
  return (await apiClient.put<User>(`/me/vehicles/${vehicleId}`, body)).data;
}

export async function deleteVehicle(vehicleId: string): Promise<User> {
  return (await apiClient.delete<User>(`/me/vehicles/${vehicleId}`)).data;
}
