const { buildConversation } = require('./answerQuestion');
const { createResponse, getContentParts } = require('./responses');
const { webUrlSchema } = require('../contract/replies');
const { SEARCH_PROMPT } = require('../prompts/ask');

function getCitations({ annotations }) {
  return annotations
    .filter(({ type }) => type === 'url_citation')
    .sort((first, second) => first.start_index - second.start_index);
}

/** Returns the distinct http and https sources by cited URL, numbered in order of first citation. */
function collectSources(citations) {
  const sourcesByUrl = new Map();
  for (const { url, title } of citations) {
    if (sourcesByUrl.has(url) || !URL.canParse(url)) continue;
    const { href, hostname } = new URL(url);
    if (!webUrlSchema.safeParse(href).success) continue;
    const domain = hostname.replace(/^www\./, '');
    sourcesByUrl.set(url, { number: sourcesByUrl.size + 1, title: title || domain, domain, url: href });
  }
  return sourcesByUrl;
}

/** A cited range holds either OpenAI's inline link, which the marker replaces, or prose, which it follows. */
function insertMarkers(part, sourcesByUrl) {
  const characters = [...part.text];
  let markdown = '';
  let offset = 0;
  for (const { url, start_index: startIndex, end_index: endIndex } of getCitations(part)) {
    const citedText = characters.slice(Math.max(offset, startIndex), endIndex).join('');
    const source = sourcesByUrl.get(url);
    markdown += characters.slice(offset, startIndex).join('');
    if (!citedText.includes(`](${url}`)) markdown += citedText;
    if (source) markdown += `[[${source.number}]](<${source.url}>)`;
    offset = Math.max(offset, endIndex);
  }
  return markdown + characters.slice(offset).join('');
}

/** Turns `output_text` parts into `{answer, sources}`, where citation n is the Markdown link `[[n]](<url>)`. */
function numberCitations(parts) {
  const sourcesByUrl = collectSources(parts.flatMap(getCitations));
  return {
    answer: parts.map((part) => insertMarkers(part, sourcesByUrl)).join('\n\n'),
    sources: [...sourcesByUrl.values()],
  };
}

async function searchWeb(payload, context) {
  const response = await createResponse(
    {
      instructions: SEARCH_PROMPT,
      input: buildConversation(payload),
      tools: [{ type: 'web_search' }],
      tool_choice: 'required',
      max_tool_calls: 3,
    },
    context,
  );
  return numberCitations(getContentParts(response, 'output_text'));
}

module.exports = { numberCitations, searchWeb };
