import { byteLength } from 'base64-js';
import prettyBytes from 'pretty-bytes';

import { LANGUAGES } from '../../model/code/languages';
import { formatCount } from '../../utils/formatting';

function describeImages(title, images) {
  const byteCount = images.reduce((sum, { base64 }) => sum + byteLength(base64), 0);
  const text =
    images.length === 0 ? '' : `${formatCount(images.length, 'image')} · ${prettyBytes(byteCount)}`;
  return { icon: 'image-outline', title, text, images };
}

function describeQuestion({ question, images, text, pages, history }) {
  const pageImages = images.filter(({ label }) => label !== undefined);
  return [
    describeImages(
      'The area you circled',
      images.filter(({ label }) => label === undefined),
    ),
    { icon: 'text', title: 'Text in that area', text },
    ...pageImages.map((image) => describeImages(`Picture of page ${image.label}`, [image])),
    ...pages.map((page) => ({
      icon: 'file-document-outline',
      title: `Text from page ${page.label}`,
      text: page.text,
    })),
    {
      icon: 'history',
      title: 'Earlier in this conversation',
      text: history.map((turn) => `“${turn.question}”\n${turn.answer}`).join('\n\n'),
    },
    { icon: 'message-text-outline', title: 'Your question', text: `“${question}”` },
  ];
}

function describeSurface({
  name,
  image,
  text,
  formulas,
  passages,
  links,
  flowChecks,
  misses,
  earlierQuestions,
}) {
  const missLines = misses.map(
    ({ task, points }) => `${formatCount(points.length, 'missed tap')} during “${task}”`,
  );
  const questionLines = earlierQuestions.flatMap(({ question, reply, status }) => [
    status === 'open' ? question : `${question} (${status})`,
    ...(reply ? [`You: ${reply}`] : []),
  ]);
  return [
    describeImages(name, [image]),
    { icon: 'text', title: 'Text', text },
    { icon: 'function-variant', title: 'Formulas', text: formulas.join('\n'), isCode: true },
    {
      icon: 'format-quote-open',
      title: 'Linked passages',
      text: passages.map((passage) => `${passage.label}: ${passage.text}`).join('\n'),
    },
    {
      icon: 'link-variant',
      title: 'Links and where they are',
      text: links.map(({ targetName }) => `To ${targetName}`).join(' · '),
    },
    { icon: 'sitemap-outline', title: 'Flow checks', text: flowChecks.join('\n') },
    { icon: 'gesture-tap', title: 'Where testers missed', text: missLines.join('\n') },
    { icon: 'history', title: 'Earlier questions and your replies', text: questionLines.join('\n') },
  ];
}

/** Several surfaces start with a summary, because all but the first are scrolled out of view. */
function describeCritique({ scope, surfaces }) {
  const groups = surfaces.map(describeSurface);
  if (surfaces.length === 1) return groups;
  const title = formatCount(surfaces.length, scope === 'frames' ? 'frame' : 'page');
  return [
    [{ icon: 'image-multiple-outline', title, text: surfaces.map(({ name }) => name).join(' · ') }],
    ...groups,
  ];
}

const GROUP_BUILDERS = {
  ask: (payload) => [describeQuestion(payload)],
  search: (payload) => [
    [
      ...describeQuestion(payload),
      { icon: 'web', title: 'Web search', text: 'OpenAI searches the web with words taken from this.' },
    ],
  ],
  latexFromInk: ({ image }) => [[describeImages('The handwriting you circled', [image])]],
  critique: describeCritique,
  explainStudy: ({ latex, rows }) => [
    [
      { icon: 'function-variant', title: 'Your formula', text: latex, isCode: true },
      {
        icon: 'table',
        title: 'Results from this device',
        text: rows.map(({ label, value }) => `${label}: ${value}`).join('\n'),
      },
    ],
  ],
  runCode: ({ language, source, stdin }) => [
    [
      { icon: 'code-tags', title: `Your ${LANGUAGES[language].name} code`, text: source, isCode: true },
      { icon: 'keyboard-outline', title: 'Its input', text: stdin, isCode: true },
    ],
  ],
};

/** Returns the `groups` of `ConsentSheet` for a validated `payload`. Empty fields have no row. */
export function describePayload(feature, payload) {
  return GROUP_BUILDERS[feature](payload).map((rows) => rows.filter(({ text }) => text !== ''));
}
