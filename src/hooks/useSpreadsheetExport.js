import { useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useToast } from './useToast';

/**
 * `startExport(args)` runs `requestExport`, the trigger of a mutation that answers with a Download,
 * and opens the share sheet for the file.
 */
export function useSpreadsheetExport(requestExport) {
  const { files } = useServices();
  const { showError } = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function startExport(args) {
    setIsExporting(true);
    try {
      await files.shareUrl(await requestExport(args).unwrap());
    } catch (error) {
      showError(error);
    }
    setIsExporting(false);
  }

  return { startExport, isExporting };
}
