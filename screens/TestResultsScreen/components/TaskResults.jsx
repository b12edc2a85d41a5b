import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FrameTapsCard } from './FrameTapsCard';
import { RunList } from './RunList';
import { TaskSummary } from './TaskSummary';
import { Chip } from '../../../components/Chip';
import { useLayout } from '../../../components/hooks/useLayout';
import { SPACING } from '../../../theme/metrics';

/** The width of four cards of phone frames. */
const MAX_COLUMN_WIDTH = 824;

/** Everything about `result`, under a chip for each of `results` when there are several tasks. */
export function TaskResults({ session, results, result, onChooseTask }) {
  const insets = useSafeAreaInsets();
  // Rows that scroll sideways span the window, so the margin is padding inside each section.
  const margins = { paddingHorizontal: Math.max(SPACING.lg, (useLayout().width - MAX_COLUMN_WIDTH) / 2) };

  return (
    <ScrollView contentContainerStyle={[styles.section, { paddingBottom: insets.bottom + SPACING.xl }]}>
      {results.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.chips, margins]}
        >
          {results.map(({ key, text }) => (
            <Chip
              key={key}
              label={text}
              isSelected={key === result.key}
              onPress={() => onChooseTask(key)}
              style={styles.chip}
            />
          ))}
        </ScrollView>
      )}
      <View style={[styles.section, margins]}>
        <TaskSummary result={result} />
      </View>
      <FlatList
        key={result.key}
        horizontal
        aria-label="Taps on each frame"
        data={result.frameTaps}
        initialNumToRender={5}
        windowSize={5}
        keyExtractor={({ frame }) => frame.id}
        renderItem={({ item }) => <FrameTapsCard session={session} {...item} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.cards, margins]}
      />
      <View style={[styles.section, margins]}>
        <RunList session={session} attempts={result.attempts} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  chips: { gap: SPACING.sm, paddingVertical: 5 },
  chip: { maxWidth: 220 },
  cards: { gap: SPACING.sm },
});
