import type { PickedFile } from '@/adapters/types';

import type { Item } from './catalogue';
import { apiClient } from './client';
import { uploadFile } from './files';
import type { Schemas } from './types';

export type CategorySummary = Schemas['CategorySummaryResponse'];
export type ItemInput = Schemas['CreateItemRequest'];
export type ItemChanges = Schemas['UpdateItemRequest'];

/** What becomes of the items of a deleted category. An empty category needs neither. */
export interface CategoryDeletion {
  moveItemsTo?: string;
  deleteItems?: boolean;
}

export async function createCategory(shopId: string, name: string): Promise<CategorySummary> {
  return (await apiClient.post<CategorySummary>(`/shops/${shopId}/categories`, { name })).data;
}

export async function renameCategory(categoryId: string, name: string): Promise<CategorySummary> {
  return (await apiClient.patch<CategorySummary>(`/categories/${categoryId}`, { name })).data;
}

export async function deleteCategory(categoryId: string, params: CategoryDeletion): Promise<void> {
  await apiClient.delete(`/categories/${categoryId}`, { params });
}

export async function reorderCategories(shopId: string, categoryIds: string[]): Promise<void> {
  await apiClient.put(`/shops/${shopId}/category-order`, { categoryIds });
}

export async function reorderItems(categoryId: string, itemIds: string[]): Promise<void> {
  await apiClient.put(`/categories/${categoryId}/item-order`, { itemIds });
}

export async function createItem(shopId: string, input: ItemInput): Promise<Item> {
  return (await apiClient.post<Item>(`/shops/${shopId}/items`, input)).data;
}

export async function updateItem(itemId: string, changes: ItemChanges): Promise<Item> {
  return (await apiClient.patch<Item>(`/items/${itemId}`, changes)).data;
}

export async function deleteItem(itemId: string): Promise<void> {
  await apiClient.delete(`/items/${itemId}`);
}

export async function markItemSoldOutToday(itemId: string): Promise<Item> {
  return (await apiClient.post<Item>(`/items/${itemId}/sold-out-today`)).data;
}

export function uploadItemPhoto(itemId: string, photo: PickedFile): Promise<Item> {
  return uploadFile<Item>({ method: 'PUT', url: `/items/${itemId}/photo` }, photo);
}

export async function removeItemPhoto(itemId: string): Promise<Item> {
  return (await apiClient.delete<Item>(`/items/${itemId}/photo`)).data;
}
