export { ShopAddressScreen as default } from '@/components/settings/ShopAddressScreen';
