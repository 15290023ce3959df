// Mobile numbers of Iraq and Georgia, and every number of Türkiye.
const GROUPING_PATTERNS = [
  /^(\+964)(7\d{2})(\d{3})(\d{4})$/,
  /^(\+90)(\d{3})(\d{3})(\d{2})(\d{2})$/,
  /^(\+995)(5\d{2})(\d{2})(\d{2})(\d{2})$/,
];

/** Groups the digits of an E.164 number of these regions. Any other text is unchanged. */
export function formatPhone(number) {
  const pattern = GROUPING_PATTERNS.find((candidate) => candidate.test(number));
  return pattern ? pattern.exec(number).slice(1).join(' ') : number;
}
