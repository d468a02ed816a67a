export { NewShopScreen as default } from '@/components/admin/NewShopScreen';
