import { MenuSheet } from '../../components/MenuSheet';
import { getLanguageName, LANGUAGE_NAMES } from '../../model/recording/languages';

/** Lists the languages, `currentLanguage` first, and calls `onChange(language)` if the user picks another. */
export function showLanguageMenu(overlays, currentLanguage, onChange) {
  overlays.showOverlay(MenuSheet, {
    title: 'Spoken language',
    subtitle:
      'The transcript is free in languages that this device can transcribe. Others use the cloud, with Plus.',
    actions: [...new Set([currentLanguage, ...Object.keys(LANGUAGE_NAMES)])].map((language) => ({
      label: getLanguageName(language),
      isSelected: language === currentLanguage,
      onPress: () => language !== currentLanguage && onChange(language),
    })),
  });
}
