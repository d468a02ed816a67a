import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/context';
import type { PickedFile } from '@/adapters/types';
import {
  downloadCatalogue,
  importCatalogue,
  type ImportColumns,
  type ImportReport,
  type ImportRequest,
  readImportColumns,
} from '@/apis/catalogueFiles';
import { SPREADSHEET_MIME_TYPES, XLSX_MIME_TYPE } from '@/lib/spreadsheets';

import { useCatalogueMutation } from './useCatalogueEdits';
import { useStaffShopId } from './useStaffShopId';

export interface ImportSource extends ImportColumns {
  file: PickedFile;
}

type ImportVariables = Omit<ImportRequest, 'dryRun'>;

/** Lets the user pick a file and reads its columns. The result is null if the user cancels. */
export function useChooseImportSource(): UseMutationResult<ImportSource | null, Error, void> {
  const shopId = useStaffShopId();
  const { filePicker } = useAdapters();
  return useMutation({
    async mutationFn() {
      const file = await filePicker.pickDocument(SPREADSHEET_MIME_TYPES);
      return file && { file, ...(await readImportColumns(shopId, file)) };
    },
    meta: { handledErrorCodes: 'all' },
  });
}

export function usePreviewImport(): UseMutationResult<ImportReport, Error, ImportVariables> {
  const shopId = useStaffShopId();
  return useMutation({
    mutationFn: (variables) => importCatalogue(shopId, { ...variables, dryRun: true }),
  });
}

export function useApplyImport(): UseMutationResult<ImportReport, Error, ImportVariables> {
  const shopId = useStaffShopId();
  return useCatalogueMutation({
    mutationFn: (variables) => importCatalogue(shopId, { ...variables, dryRun: false }),
  });
}

export function useExportCatalogue(): UseMutationResult<void, Error, void> {
  const shopId = useStaffShopId();
  const { fileSharing } = useAdapters();
  return useMutation({
    async mutationFn() {
      const content = await downloadCatalogue(shopId);
      await fileSharing.shareFile({ name: 'catalogue.xlsx', mimeType: XLSX_MIME_TYPE, content });
    },
  });
}
