export { CategoriesScreen as default } from '@/components/catalogue/categories/CategoriesScreen';
