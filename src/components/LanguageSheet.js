import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { LANGUAGES } from '../i18n/languages';
import { localeSelected } from '../redux/preferencesSlice';
import { OptionSheet } from './OptionSheet';

const OPTIONS = LANGUAGES.map(({ locale, name }) => ({ value: locale, label: name }));

/** Changes the app's language. The account's language and the layout direction follow. */
export function LanguageSheet({ visible, onClose }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  return (
    <OptionSheet
      visible={visible}
      title={t('language')}
      options={OPTIONS}
      value={i18n.language}
      onSelect={(locale) => dispatch(localeSelected(locale))}
      onClose={onClose}
    />
  );
}
