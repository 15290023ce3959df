import { i18n } from '.';

/** Translates the `code` of an API error. Any other failure gets a general message. */
export function getErrorMessage(error) {
  return i18n.t([`errors:${error?.code}`, 'errors:unknown']);
}
