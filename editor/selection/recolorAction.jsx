import { StyleSheet, View } from 'react-native';

import { Sheet } from '../../components/Sheet';
import { STICKY_COLOR_KEYS } from '../../model/items/sticky';
import { INK_COLOR_KEYS } from '../../model/records/fieldSchemas';
import { getRecordType } from '../../model/records/recordTypes';
import { ColorOptions } from '../components/InkOptions';

/** Closes with the chosen `{color}`. */
function ColorSheet({ title, palette, colors, selectedColor, onClose }) {
  return (
    <Sheet title={title}>
      <View role="radiogroup" style={styles.swatches}>
        <ColorOptions
          palette={palette}
          colors={colors}
          size={36}
          ringColor="text"
          options={{ color: selectedColor }}
          onChange={onClose}
        />
      </View>
    </Sheet>
  );
}

/** Returns the action that gives one of `colors` to each selected item for which `isRecolorable(item)`. */
function createRecolorAction({ label, icon, palette, colors, isRecolorable }) {
  const getItems = (editor) => editor.getSelectedItems().filter(isRecolorable);
  return {
    label,
    icon,
    isIconOnly: true,
    isAvailable: (editor) => getItems(editor).length > 0,
    async run(editor) {
      const usedColors = [...new Set(getItems(editor).map((item) => item.color))];
      const fields = await editor.overlays.showOverlay(ColorSheet, {
        title: label,
        palette,
        colors,
        selectedColor: usedColors.length === 1 ? usedColors[0] : null,
      });
      if (fields)
        editor.session.commitChange({ upserts: getItems(editor).map((item) => ({ ...item, ...fields })) });
    },
  };
}

export const recolorAction = createRecolorAction({
  label: 'Colour',
  icon: 'palette-outline',
  palette: 'ink',
  colors: INK_COLOR_KEYS,
  isRecolorable: (item) => getRecordType(item.type).hasInkColor,
});

export const recolorStickiesAction = createRecolorAction({
  label: 'Note colour',
  icon: 'format-color-fill',
  palette: 'sticky',
  colors: STICKY_COLOR_KEYS,
  isRecolorable: (item) => item.type === 'sticky',
});

const styles = StyleSheet.create({ swatches: { flexDirection: 'row', justifyContent: 'space-between' } });
