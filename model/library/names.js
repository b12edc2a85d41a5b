const nameCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Compares user-given names alphabetically, with "Week 2" before "Week 10". */
export function compareNames(first, second) {
  return nameCollator.compare(first, second);
}

/** Returns a key that is equal for names differing only in letter case, whitespace or Unicode form. */
export function getNameKey(name) {
  // Upper case is the one in which "ß" equals "SS" and "ς" equals "σ".
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase();
}
