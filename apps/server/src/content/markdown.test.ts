import { describe, expect, it } from 'vitest';
import { parseMarkdown, summaryOf } from './markdown';

describe('article Markdown', () => {
  it('keeps headings, emphasis, links, quotes and nested lists', () => {
    const markdown = [
      '## หุ้นปันผล',
      'Read **the *whole*** [report][r]\r\ntoday.',
      '> Past returns',
      '3. first\n   - inner\n4. second',
      '---',
      '[r]: https://example.com/a',
    ].join('\n\n');
    expect(parseMarkdown(markdown).blocks).toEqual([
      { kind: 'heading', spans: [{ text: 'หุ้นปันผล' }] },
      {
        kind: 'paragraph',
        spans: [
          { text: 'Read ' },
          { text: 'the ', bold: true },
          { text: 'whole', bold: true, italic: true },
          { text: ' ' },
          { text: 'report', href: 'https://example.com/a' },
          { text: ' ' },
          { text: 'today.' },
        ],
      },
      { kind: 'quote', spans: [{ text: 'Past returns' }] },
      { kind: 'item', marker: '3.', depth: 1, spans: [{ text: 'first' }] },
      { kind: 'item', marker: '•', depth: 2, spans: [{ text: 'inner' }] },
      { kind: 'item', marker: '4.', depth: 1, spans: [{ text: 'second' }] },
      { kind: 'rule', spans: [] },
    ]);
  });

  it('leaves comparisons, ampersands and quoted tags as text', () => {
    expect(parseMarkdown('S&J: P/E < 10 and yield > 4% `<b>`').blocks[0].spans).toEqual([
      { text: 'S&J: P/E < 10 and yield > 4% ' },
      { text: '<b>', code: true },
    ]);
  });

  it.each([
    ['<script>alert(1)</script>', 'markdown_html'],
    ['a <img src=x onerror=alert(1)> b', 'markdown_html'],
    ['[x](javascript:alert(1))', 'markdown_link'],
    ['[x](JaVa&#x53;cript:alert(1))', 'markdown_link'],
    ['<javascript:alert(1)>', 'markdown_link'],
    ['[x]\n\n[x]: data:text/html,hi', 'markdown_link'],
    ['[x](/staff)', 'markdown_link'],
    ['![x](https://example.com/a.png)', 'markdown_image'],
    [`${'> '.repeat(200)}deep`, 'markdown_too_deep'],
  ])('refuses %s and names its line', (markdown, code) => {
    expect(parseMarkdown(`Fine.\n\n${markdown}`)).toEqual({
      ok: false,
      refusal: { code, params: { line: 3 } },
    });
  });

  it('summarises the first paragraph without splitting a Thai letter from its marks', () => {
    const { blocks } = parseMarkdown(`# Title\n\n${'ซื้'.repeat(200)}`);
    expect(summaryOf(blocks)).toBe(`${'ซื้'.repeat(180)}…`);
  });
});
