import { View } from 'react-native';

import { createStylesHook } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export const FORMAT_PRESENTATIONS = {
  pdf: {
    label: 'PDF',
    icon: 'file-pdf-box',
    description: 'Everything you see, with sharp ink and selectable text.',
  },
  markdown: {
    label: 'Markdown',
    icon: 'language-markdown-outline',
    description: 'Text, formulas and quotes, for other notes apps. No ink.',
  },
  text: {
    label: 'Text',
    icon: 'text-long',
    description: 'Plain text that you can paste anywhere. No ink.',
  },
};

export function FormatPicker({ value, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Format" style={styles.tiles}>
        {Object.entries(FORMAT_PRESENTATIONS).map(([format, { label, icon }]) => (
          <Touchable
            key={format}
            role="radio"
            aria-label={label}
            aria-checked={format === value}
            onPress={() => onChange(format)}
            style={[styles.tile, format === value && styles.selectedTile]}
          >
            <Icon name={icon} size={28} color={format === value ? 'accentText' : 'secondaryText'} />
            <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      <AppText variant="caption" color="secondaryText">
        {FORMAT_PRESENTATIONS[value].description}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  picker: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.surfaceInset,
    backgroundColor: colors.surfaceInset,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.designTint },
}));
