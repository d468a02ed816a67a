export { DetailsScreen as default } from '@/components/profile/DetailsScreen';
