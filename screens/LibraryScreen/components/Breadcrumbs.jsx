import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { TOP_LEVEL_FOLDER } from '../topLevelFolder';

const MAX_NAME_WIDTH = 200;

/** `path` lists the folders from the top level down to the open one. */
export function Breadcrumbs({ path, onOpenFolder, onShowMenu }) {
  const scrollRef = useRef(null);
  const openFolder = path.at(-1);
  return (
    <View role="navigation" aria-label="Folder path" style={styles.row}>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.path}
      >
        {[TOP_LEVEL_FOLDER, ...path.slice(0, -1)].map(({ id, name }) => (
          <Fragment key={String(id)}>
            <Touchable
              aria-label={`Back to ${name}`}
              onPress={() => onOpenFolder(id)}
              style={styles.ancestor}
            >
              <AppText variant="label" color="accentText" numberOfLines={1} style={styles.name}>
                {name}
              </AppText>
            </Touchable>
            <Icon name="chevron-right" size={18} color="secondaryText" />
          </Fragment>
        ))}
        <AppText variant="label" color="secondaryText" numberOfLines={1} style={styles.name}>
          {openFolder.name}
        </AppText>
      </ScrollView>
      <IconButton icon="dots-horizontal" label="Folder options" onPress={() => onShowMenu(openFolder)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  path: { alignItems: 'center', gap: SPACING.xs, paddingLeft: SPACING.lg },
  name: { maxWidth: MAX_NAME_WIDTH },
  ancestor: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
