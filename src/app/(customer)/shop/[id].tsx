export { ShopScreen as default } from '@/components/shops/ShopScreen';
