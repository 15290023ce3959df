import { useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useToast } from './useToast';

// Android's file providers report a CSV file under any of the first four types.
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/**
 * `startImport()` asks for a file and passes it to `requestImport`, the trigger of a mutation that
 * answers with an ImportResult. Show `result` in an ImportResultSheet.
 */
export function useSpreadsheetImport(requestImport) {
  const { files } = useServices();
  const { showError } = useToast();
  const [isImporting, setIsImporting] = useState(false);
  const [result, setResult] = useState(null);

  async function startImport() {
    try {
      const file = await files.pickDocument({ mimeTypes: SPREADSHEET_MIME_TYPES });
      if (file) {
        setIsImporting(true);
        setResult(await requestImport(file).unwrap());
      }
    } catch (error) {
      showError(error);
    }
    setIsImporting(false);
  }

  return { startImport, isImporting, result, clearResult: () => setResult(null) };
}
