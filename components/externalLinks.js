import { ConfirmDialog } from './ConfirmDialog';

const ALLOWED_URL_PATTERN = /^(https?|mailto):/i;

/** Opens `url` outside the app. The caller has checked its scheme. */
export async function openExternalLink({ overlays, linking }, url) {
  try {
    await linking.openUrl(url);
  } catch {
    overlays.showToast('No app on this device can open that link');
  }
}

/** Shows the `url` of a link in a PDF or an answer, and opens it outside the app if the user agrees. */
export async function confirmExternalLink({ overlays, linking }, url) {
  if (!ALLOWED_URL_PATTERN.test(url)) {
    overlays.showToast('Only web and email links can be opened');
    return;
  }
  const isConfirmed = await overlays.showOverlay(ConfirmDialog, {
    title: 'Open this link outside Nibfolio?',
    message: url,
    confirmLabel: 'Open',
  });
  if (isConfirmed) await openExternalLink({ overlays, linking }, url);
}
