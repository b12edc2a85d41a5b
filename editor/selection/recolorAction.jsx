import { StyleSheet, View } from 'react-native';

import { Sheet } from '../../components/Sheet';
import { INK_COLOR_KEYS } from '../../model/records/fieldSchemas';
import { getRecordType } from '../../model/records/recordTypes';
import { InkSwatch } from '../components/InkOptions';

function ColorSheet({ selectedColor, onClose }) {
  return (
    <Sheet title="Colour">
      <View role="radiogroup" style={styles.swatches}>
        {INK_COLOR_KEYS.map((color) => (
          <InkSwatch
            key={color}
            color={color}
            size={36}
            ringColor="text"
            isSelected={color === selectedColor}
            onPress={() => onClose(color)}
          />
        ))}
      </View>
    </Sheet>
  );
}

function getColoredItems(editor) {
  return editor.getSelectedItems().filter((item) => getRecordType(item.type).hasInkColor);
}

export const recolorAction = {
  label: 'Colour',
  icon: 'palette-outline',
  isIconOnly: true,
  isAvailable: (editor) => getColoredItems(editor).length > 0,
  async run(editor) {
    const colors = [...new Set(getColoredItems(editor).map((item) => item.color))];
    const color = await editor.overlays.showOverlay(ColorSheet, {
      selectedColor: colors.length === 1 ? colors[0] : null,
    });
    if (color)
      editor.session.commitChange({ upserts: getColoredItems(editor).map((item) => ({ ...item, color })) });
  },
};

const styles = StyleSheet.create({ swatches: { flexDirection: 'row', justifyContent: 'space-between' } });
