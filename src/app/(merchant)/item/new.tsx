export { NewItemScreen as default } from '@/components/catalogue/item/ItemScreen';
