import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Row, RowGroup, Sheet } from '@/components/core';
import { colors } from '@/constants';
import { useExportCatalogue } from '@/hooks/useCatalogueFiles';

interface CatalogueToolsSheetProps {
  visible: boolean;
  onClose: () => void;
  canExport: boolean;
}

export function CatalogueToolsSheet({
  canExport,
  ...sheetProps
}: CatalogueToolsSheetProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const exportCatalogue = useExportCatalogue();

  function openScreen(href: Href): void {
    sheetProps.onClose();
    router.push(href);
  }

  return (
    <Sheet {...sheetProps} title={t('tools.title')}>
      <RowGroup>
        <Row
          icon="category"
          label={t('categories.title')}
          description={t('tools.categoriesHint')}
          onPress={() => openScreen('/categories')}
        />
        <Row
          icon="file-upload"
          label={t('tools.import')}
          description={t('tools.importHint')}
          onPress={() => openScreen('/catalogue-import')}
        />
        {canExport && (
          <Row
            icon="file-download"
            label={t('tools.export')}
            description={t('tools.exportHint')}
            disabled={exportCatalogue.isPending}
            trailing={
              exportCatalogue.isPending ? (
                <ActivityIndicator aria-hidden color={colors.text} />
              ) : undefined
            }
            onPress={() => exportCatalogue.mutate(undefined, { onSuccess: sheetProps.onClose })}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
