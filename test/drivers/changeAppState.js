import { AppState } from 'react-native';

export function changeAppState(appState) {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
}
