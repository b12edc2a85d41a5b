import { signInAs } from './cloudDriver';
import { pressButton, renderApp } from './renderApp';

export async function renderSettings({ planId, creditsLeft, adapters } = {}) {
  const app = await renderApp({ adapters });
  if (planId) await signInAs(app, planId, { creditsLeft });
  await pressButton('Settings', 'tab');
  return app;
}

export async function deleteAccount() {
  await pressButton('Signed in with Apple');
  await pressButton('Delete account');
  await pressButton('Delete');
}
