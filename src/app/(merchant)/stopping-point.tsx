export { StoppingPointScreen as default } from '@/components/settings/StoppingPointScreen';
