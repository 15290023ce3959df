import { useScrollToTop } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BusyBanner,
  EmptyState,
  IconButton,
  ImportResultSheet,
  OptionSheet,
  Screen,
  TabHeader,
} from '../../components';
import { useHasRole } from '../../hooks/useCurrentUser';
import { useOrganization } from '../../hooks/useSharedData';
import { useSpreadsheetExport } from '../../hooks/useSpreadsheetExport';
import { useSpreadsheetImport } from '../../hooks/useSpreadsheetImport';
import {
  useExportContactsMutation,
  useImportContactsMutation,
} from '../../redux/endpoints/contacts';
import { ContactList } from '../shared/components/ContactList';

export function ContactsScreen({ navigation }) {
  const { t } = useTranslation('contacts');
  const organization = useOrganization();
  const isManager = useHasRole('manager');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [importContacts] = useImportContactsMutation();
  const [exportContacts] = useExportContactsMutation();
  const { startImport, isImporting, result, clearResult } = useSpreadsheetImport(importContacts);
  const { startExport, isExporting } = useSpreadsheetExport(exportContacts);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const openMenu = () => setIsMenuOpen(true);
  const openContact = useCallback(
    (contact) => navigation.navigate('ContactDetail', { contactId: contact.id }),
    [navigation],
  );
  const actions = {
    scan: () => navigation.navigate('ScanCard'),
    manual: () => navigation.navigate('ContactForm'),
    import: startImport,
    export: startExport,
  };
  const addOptions = [
    { label: t('scan.title'), icon: ScanLine, value: 'scan' },
    { label: t('enterManually'), icon: Keyboard, value: 'manual' },
  ];
  const fileOptions = [
    {
      label: t('import.action'),
      subtitle: t('import.hint'),
      icon: FileUp,
      disabled: isImporting,
      value: 'import',
    },
    { label: t('export.action'), icon: FileDown, disabled: isExporting, value: 'export' },
  ];

  return (
    <Screen
      header={
        <TabHeader
          title={t('common:tabs.contacts')}
          subtitle={organization?.name}
          actions={
            <IconButton
              icon={Plus}
              variant="tonal"
              label={t('common:actions.add')}
              onPress={openMenu}
            />
          }
        />
      }
    >
      {isImporting && <BusyBanner label={t('import.running')} />}
      {isExporting && <BusyBanner label={t('export.running')} />}
      <ContactList
        ref={listRef}
        empty={
          <EmptyState
            icon={UsersRound}
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('add')}
            onAction={openMenu}
          />
        }
        onSelect={openContact}
      />
      <OptionSheet
        visible={isMenuOpen}
        title={t('add')}
        options={isManager ? [...addOptions, ...fileOptions] : addOptions}
        onSelect={(action) => actions[action]()}
        onClose={() => setIsMenuOpen(false)}
      />
      <ImportResultSheet result={result} onClose={clearResult} />
    </Screen>
  );
}
