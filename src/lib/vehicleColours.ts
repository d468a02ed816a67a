import { vehicleColourSwatches } from '@/constants';

export type VehicleColour = keyof typeof vehicleColourSwatches;

export const VEHICLE_COLOURS = Object.keys(vehicleColourSwatches) as VehicleColour[];

/** A vehicle's `colour` is free text; only the known colours are translated and have a swatch. */
export function isKnownVehicleColour(colour: string): colour is VehicleColour {
  return Object.hasOwn(vehicleColourSwatches, colour);
}
