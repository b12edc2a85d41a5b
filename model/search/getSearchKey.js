import { getNameKey } from '../library/names';

/** ASCII letters, digits and common Han characters, which no step below changes except in case. */
const NORMALIZED_PATTERN = /^[a-zA-Z0-9\u4e00-\u9fff]*$/;
/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks. */
const DIACRITIC_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670]/g;
/** The soft hyphen, the Arabic tatweel, and zero-width and direction marks. */
const FORMATTING_PATTERN = /[\u00ad\u0640\u200b-\u200f]/g;
const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;
/** The low four bits of each of these code points are its value. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Characters that people type interchangeably and that Unicode does not decompose. */
const REPLACEMENTS = new Map([
  ['‘', "'"],
  ['’', "'"],
  ['“', '"'],
  ['”', '"'],
  ['Æ', 'AE'],
  ['Œ', 'OE'],
  ['Ø', 'O'],
  ['Ł', 'L'],
  ['Đ', 'D'],
  ['\u0671', '\u0627'], // Alef wasla to alef.
  ['\u0629', '\u0647'], // Teh marbuta to heh.
  ['\u0649', '\u064a'], // Alef maksura to yeh.
  ['\u06cc', '\u064a'], // Farsi yeh to yeh.
  ['\u06a9', '\u0643'], // Keheh to kaf.
]);
const REPLACED_PATTERN = new RegExp(`[${[...REPLACEMENTS.keys()].join('')}]`, 'g');

/** Like `getNameKey`, and also ignores diacritics, letter variants and the choice of kana script. */
export function getSearchKey(text) {
  if (NORMALIZED_PATTERN.test(text)) return text.toUpperCase();
  return getNameKey(text)
    .normalize('NFD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(FORMATTING_PATTERN, '')
    .replace(REPLACED_PATTERN, (character) => REPLACEMENTS.get(character))
    .replace(KATAKANA_PATTERN, (character) => String.fromCharCode(character.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(ARABIC_DIGIT_PATTERN, (character) => String(character.charCodeAt(0) % 16))
    .normalize('NFC');
}
