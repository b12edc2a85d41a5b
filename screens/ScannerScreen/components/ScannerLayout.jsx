import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { Capsule } from '../../../components/Capsule';
import { useLayout } from '../../../components/hooks/useLayout';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { createStylesHook } from '../../../context/ThemeContext';
import { MAX_SHEET_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';

const DEFAULT_SIDE_PANEL_WIDTH = 320;

/**
 * The frame of every scanner step: a header, `children`, and `controls` below them or, on a phone in
 * landscape, beside them. `background` fills the window behind the translucent bars.
 */
export function ScannerLayout({
  scanner,
  title,
  subtitle,
  isExit,
  headerAction,
  background,
  controls,
  sidePanelWidth = DEFAULT_SIDE_PANEL_WIDTH,
  children,
}) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const styles = useStyles();
  const hasSidePanel = useLayout().isLandscapePhone;

  return (
    <View style={[styles.screen, hasSidePanel && styles.row]}>
      {background}
      <View style={styles.fill}>
        <View style={[styles.header, { paddingTop: top + SPACING.xs, paddingLeft: left + SPACING.sm }]}>
          <IconButton
            icon={isExit ? 'close' : 'chevron-left'}
            size={26}
            label={isExit ? 'Close scanner' : 'Previous step'}
            onPress={scanner.goBack}
          />
          <View style={styles.titles}>
            <AppText role="heading" variant="headline" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText
                variant="caption"
                color="capsuleIcon"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.subtitle}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          <View style={styles.headerAction}>{headerAction}</View>
        </View>
        <View style={[styles.fill, hasSidePanel && { marginLeft: left, marginBottom: bottom }]}>
          {children}
        </View>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.panel, hasSidePanel && { width: sidePanelWidth + right }]}
        contentContainerStyle={[
          styles.controls,
          { paddingBottom: bottom + SPACING.lg, paddingRight: right + SPACING.lg },
        ]}
      >
        {controls}
      </ScrollView>
      {scanner.isBusy && (
        <View aria-modal style={styles.busyLayer} collapsable={false}>
          <Capsule style={styles.spinner}>
            <Spinner label="Working" size="large" color="text" />
          </Capsule>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    backgroundColor: colors.cameraBar,
  },
  titles: { flex: 1, alignItems: 'center' },
  subtitle: { textAlign: 'center' },
  headerAction: { width: MIN_TOUCH_SIZE },
  panel: { flexGrow: 0, backgroundColor: colors.cameraBar },
  controls: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  busyLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  spinner: { padding: SPACING.lg },
}));
