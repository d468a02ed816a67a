export { HoursScreen as default } from '@/components/settings/HoursScreen';
