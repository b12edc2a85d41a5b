import { useState } from 'react';

/** Returns `[text, setText]` for the field of a `TextDraft`. */
export function useDraftText(draft) {
  const [text, setShownText] = useState(draft.initialText);

  function setText(nextText) {
    setShownText(nextText);
    draft.saveText(nextText);
  }

  return [text, setText];
}
