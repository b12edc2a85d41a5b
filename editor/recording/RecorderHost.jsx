import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RecorderBar } from './RecorderBar';
import { useRecorderNotices } from './useRecorderNotices';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';

/** Shows the recorder above `children`, which are all the app's screens. They move down, so it covers nothing. */
export function RecorderHost({ children }) {
  const { recorder } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const phase = useStore(recorder.state, (state) => state.phase);
  const hasUnsavedAudio = useStore(recorder.state, (state) => state.hasUnsavedAudio);
  const isVisible = phase === 'idle' ? hasUnsavedAudio : phase !== 'starting';
  const screenInsets = useMemo(() => (isVisible ? { ...insets, top: 0 } : insets), [insets, isVisible]);
  useRecorderNotices();

  return (
    <>
      {isVisible && (
        <View
          style={{
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            backgroundColor: colors.capsule,
          }}
        >
          <StatusBar style="light" />
          <RecorderBar phase={phase} />
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
