import { hasText } from '../../format';
import { LANGUAGES } from '../../i18n/languages';

/** @typedef {import('../../api/schema').components['schemas']['KnowledgeEntryInput']} EntryInput */

/** @param {Partial<EntryInput>} [entry] */
export function toFormValues({ title = '', questions = [], answers = {} } = {}) {
  return {
    title,
    questions: (questions.length > 0 ? questions : ['']).map((text) => ({ text })),
    answers: Object.fromEntries(LANGUAGES.map(({ locale }) => [locale, answers[locale] ?? ''])),
  };
}

/** @returns {EntryInput} */
export function toEntryInput({ title, questions, answers }) {
  return {
    title: title.trim(),
    questions: questions.map(({ text }) => text.trim()).filter(hasText),
    answers: Object.fromEntries(Object.entries(answers).filter(([, text]) => hasText(text))),
  };
}

const MAX_SUGGESTED_TITLE_LENGTH = 60;

/** The `initialValues` of a new entry that answers `questions`. */
export function buildInitialValues(questions) {
  const title = [...questions[0].replace(/\s+/g, ' ')].slice(0, MAX_SUGGESTED_TITLE_LENGTH);
  return { title: title.join(''), questions };
}
