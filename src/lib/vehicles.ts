export interface VehicleFormValues {
  vehicle: { plate: string; colour: string; model: string };
}

export const EMPTY_VEHICLE: VehicleFormValues['vehicle'] = { plate: '', colour: '', model: '' };

/** Maps the fields of a request whose whole body is a vehicle to those of the form. */
export const VEHICLE_FIELD_NAMES = {
  plate: 'vehicle.plate',
  colour: 'vehicle.colour',
  model: 'vehicle.model',
} as const;
