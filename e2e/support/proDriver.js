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

/** Taps `buttonName`, and waits until only `overlayCount` sheets and dialogs remain. */
export async function closeSheet(app, buttonName = 'Close', overlayCount = 0) {
  await app.tapButton(buttonName);
  await app.waitForOverlays(overlayCount);
}

export async function writeCode(app, source) {
  await app.tapButton('Insert');
  await app.tapButton('Code');
  await getSourceField(app).fill(source);
}
