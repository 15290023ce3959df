import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BusyBanner,
  IconButton,
  OptionSheet,
  QueryContent,
  Screen,
  TabHeader,
} from '../../components';
import { useHasRole } from '../../hooks/useCurrentUser';
import { useSpreadsheetExport } from '../../hooks/useSpreadsheetExport';
import { useExportDealsMutation, useGetPipelineQuery } from '../../redux/endpoints/deals';
import { useListStagesQuery } from '../../redux/endpoints/shared';
import { Board } from './components/Board';
import { ColumnChips } from './components/ColumnChips';
import { useBoardColumns } from './hooks/useBoardColumns';

function ManagerMenu({ isExporting, onExport, onEditStages }) {
  const { t } = useTranslation('pipeline');
  const isAdmin = useHasRole('admin');
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: 'export', label: t('export'), icon: FileDown, disabled: isExporting },
    isAdmin && { value: 'stages', label: t('stages.title'), icon: SquareKanban },
  ];
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('common:tabs.pipeline')}
        options={options.filter(Boolean)}
        onSelect={(value) => (value === 'export' ? onExport() : onEditStages())}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function PipelineScreen({ navigation }) {
  const { t } = useTranslation('pipeline');
  const isManager = useHasRole('manager');
  const stagesQuery = useListStagesQuery();
  const { data: summaries } = useGetPipelineQuery();
  const [exportDeals] = useExportDealsMutation();
  const { startExport, isExporting } = useSpreadsheetExport(exportDeals);
  const columns = useBoardColumns();
  const [requestedIndex, setRequestedIndex] = useState(0);
  // An admin can remove stages while the board is open.
  const pageIndex = Math.min(requestedIndex, columns.length - 1);
  const openCount = summaries?.reduce((sum, { dealCount }) => sum + dealCount, 0);

  const actions = (
    <>
      {isManager && (
        <ManagerMenu
          isExporting={isExporting}
          onExport={startExport}
          onEditStages={() => navigation.navigate('Stages')}
        />
      )}
      <IconButton
        icon={Plus}
        variant="tonal"
        label={t('newDeal')}
        onPress={() => navigation.navigate('DealForm', { stageId: columns[pageIndex].stageId })}
      />
    </>
  );
  return (
    <Screen
      header={
        <TabHeader
          title={t('common:tabs.pipeline')}
          subtitle={summaries && t('openDeals', { count: openCount })}
          actions={actions}
        />
      }
    >
      {isExporting && <BusyBanner label={t('contacts:export.running')} />}
      <QueryContent query={stagesQuery}>
        {() => (
          <>
            <ColumnChips columns={columns} selectedIndex={pageIndex} onSelect={setRequestedIndex} />
            <Board columns={columns} pageIndex={pageIndex} onPageChange={setRequestedIndex} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
