const QUOTATION_PATTERN = /"[^"]*"|[“„][^“”]*[“”]|‘[^’]*’|«[^»]*»|「[^」]*」/g;
/** Such as "e.g.", "vs." and "Fig.", whose full stop ends no sentence. */
const ABBREVIATION_PATTERN = /(?<!\p{L})(?:\p{L}\.\p{L}|vs|cf|etc|\p{Lu}\p{Ll}{0,3})\./gu;
const SENTENCE_BOUNDARY_PATTERN = /[.!]\s+[¿\p{Lu}\p{Lo}]|[。！।]\s*\p{L}/u;

/** Whether a statement precedes the question in `text`, as in "The root is 3. Can you see why?". */
function hasLeadingStatement(text) {
  return SENTENCE_BOUNDARY_PATTERN.test(
    text.replace(QUOTATION_PATTERN, '').replace(ABBREVIATION_PATTERN, ''),
  );
}

module.exports = { hasLeadingStatement };
