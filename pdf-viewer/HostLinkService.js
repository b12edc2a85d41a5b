import { PDFLinkService } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

/** Keeps the user's zoom on internal links, and passes external links to the app instead of following them. */
export class HostLinkService extends PDFLinkService {
  constructor({ eventBus, onExternalLink, prepareJump }) {
    super({ eventBus, ignoreDestinationZoom: true });
    this.onExternalLink = onExternalLink;
    this.prepareJump = prepareJump;
  }

  async goToDestination(destination) {
    await this.prepareJump(destination);
    await super.goToDestination(destination);
  }

  /** `url` stays out of `href`, so that the WebView can neither prefetch nor preview it. */
  addLinkAttributes(link, url) {
    link.href = '#';
    link.title = url;
    link.onclick = () => {
      this.onExternalLink(url);
      return false;
    };
  }
}
