import { LinkHandlerContext } from './AnswerLink';

/**
 * Shows a model's `markdown` with typeset math. It never loads an image or interprets HTML. A link is active only
 * if `getLinkHandler(href)` returns the function that opens it.
 */
export function AnswerText({ markdown, getLinkHandler }) {
  const { renderMarkdown } = require('./renderMarkdown');
  return <LinkHandlerContext value={getLinkHandler}>{renderMarkdown(markdown)}</LinkHandlerContext>;
}
