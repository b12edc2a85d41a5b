import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../components/IconButton';
import { MenuSheet } from '../components/MenuSheet';
import { useAdapters } from '../context/AdaptersContext';
import { useOverlays } from '../context/OverlaysContext';
import { useServices } from '../context/ServicesContext';

const commandModules = require.context('./commands', false, /\.js$/);

/** Each command module exports a `title` and `commands`: `[{label, run({services, adapters})}]`. */
const commandGroups = commandModules.keys().map(commandModules);

/** A tab at the window's edge that runs dev commands. Browser tests run them through `nibfolioDev`. */
export function DevMenu() {
  const services = useServices();
  const adapters = useAdapters();
  const { showOverlay } = useOverlays();

  useEffect(() => {
    const commands = commandGroups.flatMap((group) => group.commands);
    const runCommand = (label) =>
      commands.find((command) => command.label === label).run({ services, adapters });
    globalThis.nibfolioDev = { services, adapters, runCommand };
  }, [services, adapters]);

  function showGroup({ title, commands }) {
    showOverlay(MenuSheet, {
      title,
      actions: commands.map(({ label, run }) => ({ label, onPress: () => run({ services, adapters }) })),
    });
  }

  function showGroups() {
    showOverlay(MenuSheet, {
      title: 'Dev menu',
      actions: commandGroups.map((group) => ({ label: group.title, onPress: () => showGroup(group) })),
    });
  }

  if (globalThis.navigator.webdriver) return null;
  return (
    <IconButton
      icon="wrench-outline"
      size={14}
      label="Dev menu"
      color="capsuleText"
      background="capsule"
      onPress={showGroups}
      style={styles.tab}
    />
  );
}

const styles = StyleSheet.create({
  tab: { position: 'absolute', top: '55%', right: -6, width: 26, opacity: 0.5 },
});
