/** The languages on offer, by BCP 47 tag. Hermes has no `Intl.DisplayNames`. */
export const LANGUAGE_NAMES = {
  'af-ZA': 'Afrikaans',
  'ar-SA': 'Arabic',
  'bn-IN': 'Bengali',
  'bg-BG': 'Bulgarian',
  'ca-ES': 'Catalan',
  'zh-CN': 'Chinese (Simplified)',
  'zh-TW': 'Chinese (Traditional)',
  'hr-HR': 'Croatian',
  'cs-CZ': 'Czech',
  'da-DK': 'Danish',
  'nl-NL': 'Dutch',
  'en-GB': 'English (UK)',
  'en-US': 'English (US)',
  'en-AU': 'English (Australia)',
  'en-IN': 'English (India)',
  'et-EE': 'Estonian',
  'fi-FI': 'Finnish',
  'fr-FR': 'French',
  'fr-CA': 'French (Canada)',
  'de-DE': 'German',
  'el-GR': 'Greek',
  'he-IL': 'Hebrew',
  'hi-IN': 'Hindi',
  'hu-HU': 'Hungarian',
  'is-IS': 'Icelandic',
  'id-ID': 'Indonesian',
  'it-IT': 'Italian',
  'ja-JP': 'Japanese',
  'ko-KR': 'Korean',
  'lv-LV': 'Latvian',
  'lt-LT': 'Lithuanian',
  'ms-MY': 'Malay',
  'mr-IN': 'Marathi',
  'no-NO': 'Norwegian',
  'fa-IR': 'Persian',
  'pl-PL': 'Polish',
  'pt-BR': 'Portuguese (Brazil)',
  'pt-PT': 'Portuguese (Portugal)',
  'ro-RO': 'Romanian',
  'ru-RU': 'Russian',
  'sr-RS': 'Serbian',
  'sk-SK': 'Slovak',
  'sl-SI': 'Slovenian',
  'es-ES': 'Spanish',
  'es-MX': 'Spanish (Mexico)',
  'es-US': 'Spanish (US)',
  'sw-KE': 'Swahili',
  'sv-SE': 'Swedish',
  'tl-PH': 'Tagalog',
  'ta-IN': 'Tamil',
  'th-TH': 'Thai',
  'tr-TR': 'Turkish',
  'uk-UA': 'Ukrainian',
  'ur-PK': 'Urdu',
  'vi-VN': 'Vietnamese',
  'cy-GB': 'Welsh',
};

/** The codes of `LANGUAGE_NAMES` for languages that a device's locale names differently. */
const LANGUAGE_CODE_ALIASES = { nb: 'no', nn: 'no', fil: 'tl' };
const TRADITIONAL_CHINESE_PATTERN = /^zh[-_](Hant|HK|MO)/;

export function getLanguageName(language) {
  return LANGUAGE_NAMES[language] ?? language;
}

/** Returns the offered language that is closest to `locale`, such as 'de-DE' for 'de-AT'. */
export function findClosestLanguage(locale) {
  if (TRADITIONAL_CHINESE_PATTERN.test(locale)) return 'zh-TW';
  const [localeCode, ...subtags] = locale.split(/[-_]/);
  const languageCode = LANGUAGE_CODE_ALIASES[localeCode] ?? localeCode;
  const candidates = Object.keys(LANGUAGE_NAMES).filter((tag) => tag.startsWith(`${languageCode}-`));
  return candidates.find((tag) => subtags.includes(tag.split('-')[1])) ?? candidates[0] ?? 'en-GB';
}
