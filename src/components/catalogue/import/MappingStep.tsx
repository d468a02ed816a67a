import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColumnMapping, ImportColumn, ImportField } from '@/apis/catalogueFiles';
import {
  Banner,
  Button,
  DetailHeader,
  Footer,
  type IconName,
  OptionCard,
  Row,
  RowGroup,
  Screen,
  Sheet,
} from '@/components/core';
import { spacing } from '@/constants';
import type { ImportSource } from '@/hooks/useCatalogueFiles';

const FIELD_ICONS: Record<ImportField, IconName> = {
  name: 'sell',
  price: 'euro',
  category: 'category',
  reference: 'tag',
  barcode: 'qr-code',
  variant: 'style',
  description: 'notes',
  available: 'toggle-on',
  netQuantity: 'scale',
  allergens: 'no-food',
  ageRestricted: '18-up-rating',
};
const ALL_FIELDS = Object.keys(FIELD_ICONS) as ImportField[];
const REQUIRED_FIELDS: ImportField[] = ['name', 'price'];
const OPTIONAL_FIELDS = ALL_FIELDS.filter((field) => !REQUIRED_FIELDS.includes(field));

/** A column feeds one field, so it leaves the field that it fed before. */
function assignColumn(mapping: ColumnMapping, field: ImportField, index?: number): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(([, otherIndex]) => otherIndex !== index);
  return { ...Object.fromEntries(otherEntries), [field]: index };
}

interface MappingStepProps {
  source: ImportSource;
  mapping: ColumnMapping;
  isLoading: boolean;
  onMappingChange: (mapping: ColumnMapping) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function MappingStep({
  source: { file, sheetName, rowCount, columns },
  mapping,
  isLoading,
  onMappingChange,
  onBack,
  onContinue,
}: MappingStepProps): ReactElement {
  const { t } = useTranslation(['catalogueImport', 'catalogue']);
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  const taxExcludedColumn =
    mapping.price === undefined && columns.find(({ excludesTax }) => excludesTax);

  function getColumnTitle({ title, index }: ImportColumn): string {
    return title || t('mapping.untitledColumn', { number: index + 1 });
  }

  function chooseColumn(index?: number): void {
    if (editedField) onMappingChange(assignColumn(mapping, editedField, index));
    setEditedField(null);
  }

  function renderField(field: ImportField): ReactElement {
    const column = columns.find(({ index }) => index === mapping[field]);
    const isRequired = REQUIRED_FIELDS.includes(field);
    const unmappedTone = isRequired ? 'gold' : 'neutral';
    return (
      <Row
        key={field}
        icon={FIELD_ICONS[field]}
        tone={column ? 'success' : unmappedTone}
        label={t(`catalogue:fields.${field}`)}
        description={column?.samples[0]}
        value={
          column ? getColumnTitle(column) : t(isRequired ? 'mapping.choose' : 'mapping.unused')
        }
        disabled={isLoading}
        onPress={() => setEditedField(field)}
      />
    );
  }

  function renderColumnOptions(field: ImportField): ReactElement[] {
    return columns.map((column) => {
      const isRefused = field === 'price' && column.excludesTax;
      return (
        <OptionCard
          key={column.index}
          title={getColumnTitle(column)}
          description={
            isRefused ? t('mapping.excludesTax') : [...new Set(column.samples)].join(' · ')
          }
          selected={column.index === mapping[field]}
          disabled={isRefused}
          onPress={() => chooseColumn(column.index)}
        />
      );
    });
  }

  const rowSummary = t('mapping.rowCount', { count: rowCount });
  return (
    <Screen
      header={
        <DetailHeader
          title={t('mapping.title')}
          subtitle={t('step', { number: 2 })}
          onBack={onBack}
        />
      }
      footer={
        <Footer>
          <Button
            label={t('mapping.continue')}
            disabled={REQUIRED_FIELDS.some((field) => mapping[field] === undefined)}
            loading={isLoading}
            onPress={onContinue}
          />
        </Footer>
      }
    >
      <Banner
        icon="description"
        title={file.name}
        message={sheetName ? `${rowSummary} · ${t('mapping.sheet', { sheetName })}` : rowSummary}
      />
      {taxExcludedColumn && (
        <Banner
          icon="error-outline"
          tone="danger"
          title={t('mapping.taxTitle')}
          message={t('mapping.taxMessage', { title: taxExcludedColumn.title })}
        />
      )}
      <RowGroup title={t('mapping.required')}>{REQUIRED_FIELDS.map(renderField)}</RowGroup>
      <RowGroup title={t('mapping.optional')} caption={t('mapping.optionalHint')}>
        {OPTIONAL_FIELDS.map(renderField)}
      </RowGroup>
      <Sheet
        visible={editedField !== null}
        onClose={() => setEditedField(null)}
        title={editedField ? t(`catalogue:fields.${editedField}`) : ''}
        subtitle={t('mapping.question')}
      >
        <View role="radiogroup" aria-label={t('mapping.question')} style={styles.options}>
          {editedField && OPTIONAL_FIELDS.includes(editedField) && (
            <OptionCard
              title={t('mapping.unused')}
              selected={mapping[editedField] === undefined}
              onPress={() => chooseColumn()}
            />
          )}
          {editedField && renderColumnOptions(editedField)}
        </View>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
