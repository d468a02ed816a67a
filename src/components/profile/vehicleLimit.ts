import { constraints } from '@/apis/constraints';

export const MAX_VEHICLE_COUNT = constraints.UserResponse.vehicles.maxItems;
