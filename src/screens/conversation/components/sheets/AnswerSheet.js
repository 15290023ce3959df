import { useTranslation } from 'react-i18next';

import { useToast } from '../../../../hooks/useToast';
import { useChooseDraftAnswerMutation } from '../../../../redux/endpoints/drafts';
import { EntryPickerSheet } from '../../../knowledge/components/EntryPickerSheet';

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
