export { StaffAccountScreen as default } from '@/components/profile/AccountScreen';
