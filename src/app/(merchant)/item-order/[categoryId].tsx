export { ItemOrderScreen as default } from '@/components/catalogue/categories/ReorderScreens';
