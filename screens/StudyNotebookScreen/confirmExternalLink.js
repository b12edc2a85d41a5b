import { ConfirmDialog } from '../../components/ConfirmDialog';

const ALLOWED_URL_PATTERN = /^(https?|mailto):/i;

/** Shows the `url` of a link in a PDF and opens it outside the app if the user agrees. */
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
  if (!isConfirmed) return;
  try {
    await linking.openUrl(url);
  } catch {
    overlays.showToast('No app on this device can open that link');
  }
}
