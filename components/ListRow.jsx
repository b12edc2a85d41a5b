import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { SPACING } from '../theme/metrics';
import { useLayout } from './hooks/useLayout';

export const MIN_ROW_HEIGHT = 52;

/** A row of a `ListGroup`. `children` are its trailing content; `leading` replaces the icon. */
export function ListRow({
  icon,
  leading,
  title,
  detail,
  value,
  color = 'text',
  hasChevron,
  onPress,
  children,
  ...containerProps
}) {
  const { isLargeText } = useLayout();
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={color} />)}
      <View style={styles.labels}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        )}
        {Boolean(value) && isLargeText && <AppText color="secondaryText">{value}</AppText>}
      </View>
      {Boolean(value) && !isLargeText && (
        <AppText color="secondaryText" style={styles.value}>
          {value}
        </AppText>
      )}
      {children}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </>
  );
  return onPress ? (
    <Touchable {...containerProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
