import type { TextBlock, TextSpan } from '@sft/contract';
import type { Refusal } from '@sft/domain';
import markdownIt, { type Token } from 'markdown-it';

const LINK_PROTOCOLS = ['https:', 'http:', 'mailto:'];
/** The parser silently drops what is nested deeper than 20, so refuse well before that. */
const MAX_NESTING = 12;
const SUMMARY_LETTERS = 180;

export type ParsedMarkdown = { ok: true; blocks: TextBlock[] } | { ok: false; refusal: Refusal };

// HTML and every kind of link are recognised, so that the author can be told why they are refused.
const parser = markdownIt('commonmark');
parser.validateLink = () => true;

const hrefOf = (link: Token) => String(link.attrGet('href'));
const isSafeLink = (link: Token) =>
  LINK_PROTOCOLS.includes(URL.parse(hrefOf(link))?.protocol ?? '');

function objectionTo(token: Token): string | undefined {
  if (token.level > MAX_NESTING) return 'markdown_too_deep';
  if (token.type === 'html_block' || token.type === 'html_inline') return 'markdown_html';
  if (token.type === 'image') return 'markdown_image';
  if (token.type === 'link_open' && !isSafeLink(token)) return 'markdown_link';
  return token.children?.map(objectionTo).find(Boolean);
}

function spansOf(tokens: Token[]): TextSpan[] {
  const spans: TextSpan[] = [];
  const open = { strong: 0, em: 0 };
  let href: string | undefined;
  for (const token of tokens) {
    const style = { bold: open.strong > 0 || undefined, italic: open.em > 0 || undefined, href };
    if (token.tag === 'strong' || token.tag === 'em') open[token.tag] += token.nesting;
    else if (token.tag === 'a') href = token.type === 'link_open' ? hrefOf(token) : undefined;
    else if (token.type === 'softbreak') spans.push({ ...style, text: ' ' });
    else if (token.type === 'hardbreak') spans.push({ text: '\n' });
    else if (token.type === 'code_inline')
      spans.push({ ...style, text: token.content, code: true });
    else if (token.content) spans.push({ ...style, text: token.content });
  }
  return spans;
}

function blocksOf(tokens: Token[]): TextBlock[] {
  const blocks: TextBlock[] = [];
  /** For each open list, its next number, or null if it has bullets. */
  const lists: (number | null)[] = [];
  const open = { blockquote: 0, heading: 0 };
  let marker = '';

  function add(spans: TextSpan[]) {
    if (lists.length > 0) blocks.push({ kind: 'item', spans, marker, depth: lists.length });
    else if (open.heading > 0) blocks.push({ kind: 'heading', spans });
    else blocks.push({ kind: open.blockquote > 0 ? 'quote' : 'paragraph', spans });
    marker = '';
  }

  for (const token of tokens) {
    if (token.type === 'inline') add(spansOf(token.children ?? []));
    else if (token.tag === 'code') add([{ text: token.content.trimEnd(), code: true }]);
    else if (token.type === 'hr') blocks.push({ kind: 'rule', spans: [] });
    else if (token.type.startsWith('heading')) open.heading += token.nesting;
    else if (token.tag === 'blockquote') open.blockquote += token.nesting;
    else if (token.type === 'bullet_list_open') lists.push(null);
    else if (token.type === 'ordered_list_open') lists.push(Number(token.attrGet('start') ?? 1));
    else if (token.type.endsWith('list_close')) lists.pop();
    else if (token.type === 'list_item_open') {
      const number = lists.pop() ?? null;
      marker = number === null ? '•' : `${number}.`;
      lists.push(number === null ? null : number + 1);
    }
  }
  return blocks;
}

export function parseMarkdown(markdown: string): ParsedMarkdown {
  const tokens = parser.parse(markdown, {});
  for (const token of tokens) {
    const code = objectionTo(token);
    if (code) return { ok: false, refusal: { code, params: { line: (token.map?.[0] ?? 0) + 1 } } };
  }
  return { ok: true, blocks: blocksOf(tokens) };
}

/** The first paragraph as plain text, cut between letters so that no Thai mark is orphaned. */
export function summaryOf(blocks: TextBlock[]): string {
  const opening = blocks.find((block) => block.kind === 'paragraph') ?? blocks[0];
  const text = (opening?.spans ?? []).map((span) => span.text).join('');
  let letters = 0;
  for (const { index } of new Intl.Segmenter().segment(text)) {
    if (++letters > SUMMARY_LETTERS) return `${text.slice(0, index).trimEnd()}…`;
  }
  return text;
}

/** For Markdown that has been accepted already. */
export const blocksIn = (markdown: string) => blocksOf(parser.parse(markdown, {}));
