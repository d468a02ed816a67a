export { VehicleScreen as default } from '@/components/profile/VehicleScreen';
