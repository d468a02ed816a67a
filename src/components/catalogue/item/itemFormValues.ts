import type { Item } from '@/apis/catalogue';
import type { ItemInput } from '@/apis/catalogueEdits';
import { constraints } from '@/apis/constraints';
import type { Schemas } from '@/apis/types';
import { getFieldErrorMessage } from '@/lib/errorMessages';
import { getFormatters } from '@/lib/formats';
import { formatPriceInput, parsePriceCents } from '@/lib/prices';
import { getLanguage, i18n } from '@/locales/i18n';

export const ITEM_LIMITS = constraints.CreateItemRequest;

export type AllergenMode = 'notProvided' | 'none' | 'some';

export interface ItemFormValues {
  name: string;
  price: string;
  categoryId: string;
  description: string;
  netQuantity: string;
  netQuantityUnit: Schemas['QuantityUnit'];
  allergenMode: AllergenMode;
  allergens: Schemas['Allergen'][];
  ageRestricted: boolean;
  reference: string;
  barcode: string;
}

function getAllergenMode(allergens: Item['allergens']): AllergenMode {
  if (allergens === null) return 'notProvided';
  return allergens.length > 0 ? 'some' : 'none';
}

export function buildFormValues(
  item: Item | undefined,
  defaultCategoryId: string,
  locale: string,
): ItemFormValues {
  return {
    name: item?.name ?? '',
    price: item ? formatPriceInput(item.priceCents, locale) : '',
    categoryId: item?.categoryId ?? defaultCategoryId,
    description: item?.description ?? '',
    netQuantity: item?.netQuantity?.toLocaleString(locale, { useGrouping: false }) ?? '',
    netQuantityUnit: item?.netQuantityUnit ?? 'g',
    allergenMode: getAllergenMode(item?.allergens ?? null),
    allergens: item?.allergens ?? [],
    ageRestricted: item?.ageRestricted ?? false,
    reference: item?.reference ?? '',
    barcode: item?.barcode ?? '',
  };
}

/** Returns null for an empty text and for one that is not a quantity within the limits. */
export function parseNetQuantity(text: string): number | null {
  if (!/^\d*[.,]?\d+$/.test(text.trim())) return null;
  const quantity = Number(text.replace(',', '.'));
  const { minimum, maximum } = ITEM_LIMITS.netQuantity;
  return quantity >= minimum && quantity <= maximum ? quantity : null;
}

export function validateNetQuantity(text: string): string | true {
  const isValid = text.trim() === '' || parseNetQuantity(text) !== null;
  return isValid || i18n.t('catalogue:form.invalidQuantity');
}

export function validatePrice(text: string): string | true {
  if (text.trim() === '') return getFieldErrorMessage('missing');
  const cents = parsePriceCents(text);
  if (cents === null) return i18n.t('catalogue:form.invalidPrice');
  const { minimum, maximum } = ITEM_LIMITS.priceCents;
  if (cents >= minimum && cents <= maximum) return true;
  const { formatMoney } = getFormatters(getLanguage());
  return i18n.t('catalogue:form.priceOutOfRange', {
    minimum: formatMoney(minimum),
    maximum: formatMoney(maximum),
  });
}

/** Takes values that the form has validated. */
export function buildItemInput(values: ItemFormValues): ItemInput {
  const netQuantity = parseNetQuantity(values.netQuantity);
  const allergensByMode = { notProvided: null, none: [], some: values.allergens };
  return {
    name: values.name.trim(),
    priceCents: parsePriceCents(values.price) ?? 0,
    categoryId: values.categoryId,
    description: values.description.trim(),
    netQuantity,
    netQuantityUnit: netQuantity === null ? null : values.netQuantityUnit,
    allergens: allergensByMode[values.allergenMode],
    ageRestricted: values.ageRestricted,
    reference: values.reference.trim() || null,
    barcode: values.barcode.trim() || null,
  };
}
