import { find } from 'linkifyjs';

import { detectDirection, isolateLeftToRight, isOpenableUrl } from '../../format';

const DIGIT_GROUPS_PATTERN = /\+?\p{Nd}+(?:[ -]\p{Nd}+)*/gu;
const MIN_PHONE_LENGTH = 9;

// In right-to-left text the groups of `+964 750 123 4567` would be drawn in reverse order, and a
// line break between them would mix them up as well.
function isolatePhoneNumbers(text) {
  return text.replace(DIGIT_GROUPS_PATTERN, (digits) =>
    digits.length >= MIN_PHONE_LENGTH ? isolateLeftToRight(digits.replace(/ /g, '\u00A0')) : digits,
  );
}

/** @returns {{text: string, href?: string}[]} The runs of `text` for display; a link has an `href`. */
export function splitMessageText(text) {
  const isRightToLeft = detectDirection(text) === 'rtl';
  const createPlainRun = (run) => ({ text: isRightToLeft ? isolatePhoneNumbers(run) : run });
  const links = find(text, { defaultProtocol: 'https' }).filter(({ href }) => isOpenableUrl(href));
  const runs = links.flatMap(({ start, value, href }, index) => [
    createPlainRun(text.slice(links[index - 1]?.end ?? 0, start)),
    { text: value, href },
  ]);
  return [...runs, createPlainRun(text.slice(links.at(-1)?.end ?? 0))].filter((run) => run.text);
}

export function fillContactName(text, contactName) {
  return text.split('{name}').join(contactName);
}
