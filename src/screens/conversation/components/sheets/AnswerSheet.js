import { useTranslation } from 'react-i18next';

import { useToast } from '../../../../hooks/useToast';
import { useChooseDraftAnswerMutation } from '../../../../redux/endpoints/drafts';
import { EntryPickerSheet } from '../../../shared/components/EntryPickerSheet';

/** @param {{draft: import('../../../../api/schema').components['schemas']['Draft']}} props */
export function AnswerSheet({ draft, onClose }) {
  const { t } = useTranslation('conversation');
  const { showError } = useToast();
  const [chooseDraftAnswer] = useChooseDraftAnswerMutation();
  return (
    <EntryPickerSheet
      title={t('draft.chooseAnswer')}
      selectedId={draft.entryId}
      onSelect={({ id }) => chooseDraftAnswer({ draft, entryId: id }).unwrap().catch(showError)}
      onClose={onClose}
    />
  );
}
