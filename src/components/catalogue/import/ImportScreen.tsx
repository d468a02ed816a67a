import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import type { ColumnMapping } from '@/apis/catalogueFiles';
import {
  type ImportSource,
  useApplyImport,
  useChooseImportSource,
  usePreviewImport,
} from '@/hooks/useCatalogueFiles';

import { FileStep } from './FileStep';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';

function getSuggestedMapping({ columns }: ImportSource): ColumnMapping {
  return Object.fromEntries(columns.flatMap(({ field, index }) => (field ? [[field, index]] : [])));
}

/** File, columns, preview, result: each step shows once the request of the one before succeeds. */
export function ImportScreen(): ReactElement {
  const chooseSource = useChooseImportSource();
  const preview = usePreviewImport();
  const apply = useApplyImport();
  const [editedMapping, setEditedMapping] = useState<ColumnMapping | null>(null);
  const source = chooseSource.data;

  function returnToPreviousStep(): void {
    if (apply.isPending || preview.isPending) return;
    if (preview.data) {
      preview.reset();
    } else {
      chooseSource.reset();
      setEditedMapping(null);
    }
  }

  // Android's back key and the iOS swipe go back one step, as the header's button does.
  usePreventRemove(Boolean(source) && !apply.data, returnToPreviousStep);

  if (!source) {
    return (
      <FileStep
        error={chooseSource.error}
        isLoading={chooseSource.isPending}
        onChooseFile={() => chooseSource.mutate()}
      />
    );
  }
  if (apply.data) return <ResultStep report={apply.data} />;

  const request = { file: source.file, mapping: editedMapping ?? getSuggestedMapping(source) };
  if (preview.data) {
    return (
      <PreviewStep
        report={preview.data}
        isLoading={apply.isPending}
        onBack={returnToPreviousStep}
        onApply={() => apply.mutate(request)}
      />
    );
  }
  return (
    <MappingStep
      source={source}
      mapping={request.mapping}
      isLoading={preview.isPending}
      onMappingChange={setEditedMapping}
      onBack={returnToPreviousStep}
      onContinue={() => preview.mutate(request)}
    />
  );
}
