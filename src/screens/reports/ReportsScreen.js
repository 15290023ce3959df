import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BusyBanner,
  Chip,
  ChipRow,
  IconButton,
  QueryContent,
  Screen,
  ScrollContent,
  SkeletonCards,
  TabHeader,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSpreadsheetExport } from '../../hooks/useSpreadsheetExport';
import { useExportReportMutation, useGetReportQuery } from '../../redux/endpoints/reports';
import { RangeSheet } from './components/RangeSheet';
import { ReportCards } from './components/ReportCards';
import { useRangeLabel } from './hooks/useRangeLabel';
import { useReportRange } from './hooks/useReportRange';
import { PRESET_DAY_COUNTS } from './ranges';

export function ReportsScreen({ navigation }) {
  const { t } = useTranslation('reports');
  const isOnline = useIsOnline();
  const { today, preset, range, selectPreset, selectCustomRange } = useReportRange();
  const [isEditingRange, setIsEditingRange] = useState(false);
  const [preferredCurrency, setPreferredCurrency] = useState(null);
  const query = useGetReportQuery(range, { refetchOnMountOrArgChange: true });
  const [exportReport] = useExportReportMutation();
  const { startExport, isExporting } = useSpreadsheetExport(exportReport);
  const editRange = () => setIsEditingRange(true);

  // A tab stays mounted, and no socket event announces a changed figure.
  useEffect(() => navigation.addListener('focus', query.refetch), [navigation, query.refetch]);

  const actions = (
    <>
      <IconButton
        icon={Share}
        size={20}
        variant="tonal"
        label={t('export')}
        disabled={!isOnline || isExporting}
        onPress={() => startExport(range)}
      />
      <IconButton
        icon={CalendarDays}
        size={20}
        variant="tonal"
        label={t('range.title')}
        onPress={editRange}
      />
    </>
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('common:tabs.reports')}
          subtitle={useRangeLabel(range)}
          actions={actions}
        />
      }
    >
      {isExporting && <BusyBanner label={t('exporting')} />}
      <ChipRow>
        {Object.keys(PRESET_DAY_COUNTS).map((name) => (
          <Chip
            key={name}
            label={t(`presets.${name}`)}
            selected={name === preset}
            onPress={() => selectPreset(name)}
          />
        ))}
        <Chip label={t('range.custom')} selected={!preset} onPress={editRange} />
      </ChipRow>
      <QueryContent query={query} skeleton={<SkeletonCards count={3} height={168} />}>
        {(report) => (
          <ScrollContent onRefresh={query.refetch}>
            <ReportCards
              report={report}
              preferredCurrency={preferredCurrency}
              onSelectCurrency={setPreferredCurrency}
            />
          </ScrollContent>
        )}
      </QueryContent>
      {isEditingRange && (
        <RangeSheet
          range={range}
          today={today}
          onSelect={selectCustomRange}
          onClose={() => setIsEditingRange(false)}
        />
      )}
    </Screen>
  );
}
