export { EditItemScreen as default } from '@/components/catalogue/item/ItemScreen';
