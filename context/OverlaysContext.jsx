import { createContext, use, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';

const OverlaysContext = createContext(null);
/** Given by `OverlayHost` to each sheet or dialog: `{close(result), isClosing}`. */
export const CurrentOverlayContext = createContext(null);
/** Given by `OverlayHost` to the screens and to each overlay: returns whether no other layer is above it now. */
export const IsLayerInFrontContext = createContext(() => true);

function createOverlays() {
  const state = createStore(() => ({ entries: [], toast: null }));
  let lastKey = 0;

  function updateEntries(getEntries) {
    state.setState(({ entries }) => ({ entries: getEntries(entries) }));
  }

  /** Shows `message` for five seconds, with an optional `action` of `{label, onPress}`. */
  function showToast(message, action) {
    lastKey += 1;
    state.setState({ toast: { key: lastKey, message, action } });
  }

  return {
    state,

    /**
     * Shows `Component`, which renders a `Sheet` or `Dialog`, with `props` and `onClose(result)`.
     * Resolves to that result, or to undefined if the user dismisses it.
     */
    showOverlay(Component, props) {
      // The keyboard of a field underneath would cover a sheet.
      Keyboard.dismiss();
      lastKey += 1;
      const key = lastKey;
      let isOpen = true;
      return new Promise((resolve) => {
        function closeOverlay(result) {
          if (!isOpen) return;
          isOpen = false;
          Keyboard.dismiss();
          updateEntries((entries) =>
            entries.map((entry) => (entry.key === key ? { ...entry, isClosing: true } : entry)),
          );
          resolve(result);
        }
        updateEntries((entries) => [
          ...entries,
          { key, Component, props, close: closeOverlay, isClosing: false },
        ]);
      });
    },

    /** Resolves once no sheet, dialog or toast with an action is showing. */
    waitUntilIdle() {
      return new Promise((resolve) => {
        const unsubscribe = state.subscribe(resolveIfIdle);
        function resolveIfIdle({ entries, toast }) {
          if (entries.length > 0 || toast?.action) return;
          unsubscribe();
          resolve();
        }
        resolveIfIdle(state.getState());
      });
    },

    removeOverlay: (key) => updateEntries((entries) => entries.filter((entry) => entry.key !== key)),

    showToast,
    showUndoToast: (message, onUndo) => showToast(message, { label: 'Undo', onPress: onUndo }),
    hideToast: () => state.setState({ toast: null }),
  };
}

export function OverlaysProvider({ children }) {
  const [overlays] = useState(createOverlays);
  // Overlays vanish with a crashed or recreated tree, which must resolve `waitUntilIdle`.
  useEffect(() => () => overlays.state.setState(overlays.state.getInitialState()), [overlays]);
  return <OverlaysContext value={overlays}>{children}</OverlaysContext>;
}

export function useOverlays() {
  return use(OverlaysContext);
}

export function useCurrentOverlay() {
  return use(CurrentOverlayContext);
}
