import type { User } from '@/apis/account';
import type { Vehicle } from '@/apis/vehicles';

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return { id: 'vehicle-1', plate: 'AB-123-CD', colour: 'blue', model: 'Clio', ...overrides };
}

/** A customer with no vehicle. `vehicle` follows the first of `vehicles`, as on the server. */
export function buildUser(overrides: Partial<User> = {}): User {
  const { role = 'customer', vehicles = [] } = overrides;
  return {
    id: `${role}-1`,
    role,
    lastName: 'Martin',
    firstName: 'Camille',
    phone: '+33612345678',
    email: 'client@example.com',
    language: 'en',
    shopId: role === 'merchant' ? 'shop-1' : null,
    lastPaymentMethod: null,
    createdAt: '2027-01-04T09:00:00Z',
    vehicle: vehicles[0] ?? null,
    vehicles,
    ...overrides,
  };
}
