export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Android's file providers give a CSV file any of these types. */
export const SPREADSHEET_MIME_TYPES = [
  XLSX_MIME_TYPE,
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];
