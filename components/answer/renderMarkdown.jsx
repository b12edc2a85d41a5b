import { StyleSheet, Text } from 'react-native';
import Markdown, { hasParents, MarkdownIt } from 'react-native-markdown-display';

import {
  BlockStack,
  CodeSample,
  DisplayMath,
  Divider,
  ListItem,
  Prose,
  Quote,
  Table,
  TableCell,
  TableRow,
} from './AnswerBlocks';
import { AnswerLink } from './AnswerLink';
import { mathPlugin, MAX_INLINE_WIDTH_EM } from './mathPlugin';
import { typesetLatex } from '../../model/math/latex/typesetLatex';
import { SPACING } from '../../theme/metrics';
import { FONT_FAMILIES } from '../../theme/typography';
import { clampNumber } from '../../utils/clampNumber';
import { Latex } from '../Latex';

const styles = StyleSheet.create({
  strong: { fontFamily: FONT_FAMILIES.bold },
  emphasis: { fontFamily: FONT_FAMILIES.italic },
  strongEmphasis: { fontFamily: FONT_FAMILIES.boldItalic },
  code: { fontFamily: FONT_FAMILIES.monospace },
});

/** Returns a render rule that wraps a node's children in `Component`, with the props `getProps(node, parents)`. */
function createRule(Component, getProps) {
  return function renderNode(node, children, parents) {
    return (
      <Component key={node.key} {...getProps?.(node, parents)}>
        {children}
      </Component>
    );
  };
}

function getProseProps(node, [parent]) {
  if (parent.type.startsWith('heading')) return { variant: 'headline' };
  return { variant: parent.type === 'th' ? 'label' : 'body' };
}

function getStrongProps(node, parents) {
  return { style: hasParents(parents, 'em') ? styles.strongEmphasis : styles.strong };
}

function getEmphasisProps(node, parents) {
  const isBold = parents.some(({ type }) => type === 'strong' || type === 'th' || type.startsWith('heading'));
  return { style: isBold ? styles.strongEmphasis : styles.emphasis };
}

function getListItemProps({ index }, [list]) {
  return { marker: list.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + index}.` : '•' };
}

function getInlineMathProps({ content }) {
  const { width = 0 } = typesetLatex(content, false);
  return {
    latex: content,
    isInText: true,
    maxFontSizeMultiplier: clampNumber(MAX_INLINE_WIDTH_EM / width, 1, 2),
  };
}

const listRule = createRule(BlockStack, () => ({ gap: SPACING.xs }));
const codeRule = createRule(CodeSample, ({ content }) => ({ code: content }));

const RULES = {
  body: createRule(BlockStack),
  paragraph: createRule(BlockStack),
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, createRule(BlockStack)])),
  blockquote: createRule(Quote),
  hr: createRule(Divider),
  bullet_list: listRule,
  ordered_list: listRule,
  list_item: createRule(ListItem, getListItemProps),
  code_block: codeRule,
  fence: codeRule,
  table: createRule(Table),
  tr: createRule(TableRow, (node, parents) => ({ isHeader: hasParents(parents, 'thead') })),
  th: createRule(TableCell),
  td: createRule(TableCell),
  math_display: createRule(DisplayMath, ({ content }) => ({ latex: content })),

  textgroup: createRule(Prose, getProseProps),
  text: ({ content }) => content,
  softbreak: ({ index }, children, [parent]) =>
    index > 0 && index < parent.children.length - 1 ? '\n' : null,
  hardbreak: (node, children, parents) => (hasParents(parents, 'textgroup') ? '\n' : null),
  strong: createRule(Text, getStrongProps),
  em: createRule(Text, getEmphasisProps),
  code_inline: ({ key, content }) => (
    <Text key={key} style={styles.code}>
      {content}
    </Text>
  ),
  math_inline: createRule(Latex, getInlineMathProps),
  link: createRule(AnswerLink, ({ attributes, children }) => ({
    href: attributes.href,
    text: children.map(({ content }) => content).join(''),
  })),
};

/** Loading an image would send its URL, and any content that a model put in it, to a third party. */
function replaceImagesWithAltText({ tokens }) {
  const images = tokens.flatMap(({ children }) => children ?? []).filter(({ type }) => type === 'image');
  images.forEach((image) => Object.assign(image, { type: 'text', attrs: null, children: null }));
}

const parser = MarkdownIt().use(mathPlugin);
parser.core.ruler.push('replace_images', replaceImagesWithAltText);

export function renderMarkdown(markdown) {
  return (
    <Markdown markdownit={parser} rules={RULES}>
      {markdown}
    </Markdown>
  );
}
