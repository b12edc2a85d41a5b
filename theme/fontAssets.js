// Each weight is imported by its own path; the package roots would bundle every weight.
import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_400Regular_Italic } from '@expo-google-fonts/figtree/400Regular_Italic';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_700Bold_Italic } from '@expo-google-fonts/figtree/700Bold_Italic';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';

/** Asset modules by family name, of the fonts that pages are drawn and exported with. */
export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_500Medium,
  Figtree_600SemiBold,
  Figtree_700Bold,
  JetBrainsMono_400Regular,
  Caveat_600SemiBold,
};

/** The interface also has italics, for emphasis in answers. */
export const INTERFACE_FONT_ASSETS = { ...FONT_ASSETS, Figtree_400Regular_Italic, Figtree_700Bold_Italic };
