const PLACEHOLDER_PATTERN = /\{\{(.+?)\}\}/g;

/**
 * A Template's text with `values` filled in. A variable without a value keeps its placeholder.
 *
 * @param {import('../../api/schema').components['schemas']['Template']} template
 */
export function renderTemplate({ text, variables }, values) {
  return text.replace(
    PLACEHOLDER_PATTERN,
    (placeholder, variable) => values[variables.indexOf(variable)] || placeholder,
  );
}
