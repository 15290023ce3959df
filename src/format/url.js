const OPENABLE_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

/** A link from a customer or an ad may open a page or a mail, but no other app. */
export function isOpenableUrl(url) {
  return OPENABLE_URL_PATTERN.test(url);
}
