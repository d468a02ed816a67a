export { OperatorAccountScreen as default } from '@/components/profile/AccountScreen';
