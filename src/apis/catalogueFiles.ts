import type { PickedFile } from '@/adapters/types';

import { downloadFile, uploadFile } from './files';
import type { Schemas } from './types';

export type ImportField = Schemas['ImportField'];
export type ImportColumn = Schemas['ImportColumn'];
export type ImportColumns = Schemas['ImportColumnsResponse'];
export type ImportReport = Schemas['ImportReport'];

/** The index of the column that holds each field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export interface ImportRequest {
  file: PickedFile;
  mapping: ColumnMapping;
  dryRun: boolean;
}

export function readImportColumns(shopId: string, file: PickedFile): Promise<ImportColumns> {
  return uploadFile({ method: 'POST', url: `/shops/${shopId}/catalogue/import/columns` }, file);
}

export function importCatalogue(
  shopId: string,
  { file, mapping, dryRun }: ImportRequest,
): Promise<ImportReport> {
  const params = { mapping: JSON.stringify(mapping), dryRun };
  return uploadFile({ method: 'POST', url: `/shops/${shopId}/catalogue/import`, params }, file);
}

export function downloadCatalogue(shopId: string): Promise<Uint8Array<ArrayBuffer>> {
  return downloadFile({ url: `/shops/${shopId}/catalogue/export` });
}
