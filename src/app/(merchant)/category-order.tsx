export { CategoryOrderScreen as default } from '@/components/catalogue/categories/ReorderScreens';
