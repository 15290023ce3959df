import { useState } from 'react';

import { useNow } from '../../../hooks/useNow';
import { useOrganization } from '../../../hooks/useSharedData';
import { createPresetRange, getCalendarDay } from '../ranges';

/** The selected `range`. A `preset` ends on the organization's `today`; a custom range has none. */
export function useReportRange() {
  const [{ preset, customRange }, setSelection] = useState({ preset: 'month' });
  const today = getCalendarDay(useNow(), useOrganization()?.timeZone);
  return {
    today,
    preset,
    range: customRange ?? createPresetRange(preset, today),
    selectPreset: (name) => setSelection({ preset: name }),
    selectCustomRange: (range) => setSelection({ customRange: range }),
  };
}
