export { ClosuresScreen as default } from '@/components/settings/ClosuresScreen';
