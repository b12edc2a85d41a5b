export function getPins({ page }) {
  return page.getByRole('button', { name: /^Mentor question \d+:/ });
}

export function getSourceField({ page }) {
  return page.getByRole('textbox', { name: 'Code', exact: true });
}

/** Taps the cloud button `label` and agrees to send. */
export async function sendToCloud(app, label) {
  await app.tapButton(label);
  await app.tapButton(/^Send · \d/);
}

export async function closeSheet(app, buttonName = 'Close') {
  await app.tapButton(buttonName);
  await app.page.waitForFunction(() => !document.querySelector('[role=dialog]'));
}

export async function writeCode(app, source) {
  await app.tapButton('Insert');
  await app.tapButton('Code');
  await getSourceField(app).fill(source);
}
