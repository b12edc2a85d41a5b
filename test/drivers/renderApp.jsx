import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, useEffect } from 'react';
import { Dimensions } from 'react-native';

import { App } from '../../App';
import { useServices } from '../../context/ServicesContext';
import { createTestAdapters } from '../fakes/createTestAdapters';
import { installFakeTimers } from '../installFakeTimers';

const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };
export const SETTLE_DURATION_MS = 1000;

beforeEach(installFakeTimers);

afterEach(() => {
  jest.clearAllTimers();
});

function ServicesProbe({ onServices }) {
  const services = useServices();
  useEffect(() => onServices(services), [onServices, services]);
  return null;
}

/** Advances the fake timers by `durationMs` and lets pending promises and renders finish. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function resizeWindow(window) {
  act(() => Dimensions.set({ window: { ...window, scale: 2, fontScale: 1 } }));
}

/** Renders the whole app, on fake timers, and waits until it has started. `onRender` counts React commits. */
export async function renderApp({ adapters = createTestAdapters(), window = PHONE_WINDOW, children } = {}) {
  const onRender = jest.fn();
  let services;
  function setServices(value) {
    services = value;
  }
  resizeWindow(window);
  render(
    <Profiler id="app" onRender={onRender}>
      <App adapters={adapters}>
        <ServicesProbe onServices={setServices} />
        {children}
      </App>
    </Profiler>,
  );
  await advanceTime();
  return { adapters, services, onRender };
}

/** Presses the element with the accessible `name` and `role`, and waits for what follows at once. */
export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** Like `pressButton`, with two presses that both arrive before React renders, as they do on a busy thread. */
export async function pressTwice(name, role = 'button') {
  const button = await screen.findByRole(role, { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

/** Like `pressButton`, and then waits for overlays to close and debounced work to run. */
export async function pressAndSettle(name, role) {
  await pressButton(name, role);
  await advanceTime(SETTLE_DURATION_MS);
}
