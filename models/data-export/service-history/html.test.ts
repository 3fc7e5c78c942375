import {html, quoteCssString} from './html';

describe('html', () => {
  it('escapes text', () => {
    expect(html`${'<a href="x">R&D\'s'}`.markup).toBe(
      '&lt;a href=&quot;x&quot;&gt;R&amp;D&#39;s',
    );
  });

  it('escapes nested text once', () => {
    const items = [html`<b>${'&'}</b>`, '<'];

    expect(html`${items}`.markup).toBe('<b>&amp;</b>&lt;');
  });

  it('renders 0, but not false, null or undefined', () => {
    expect(html`${[false, null, undefined, 0]}`.markup).toBe('0');
  });
});

describe('quoteCssString', () => {
  it('escapes each code point', () => {
    expect(quoteCssString('"</ 😀')).toBe('"\\22\\3c\\2f\\20\\1f600"');
  });
});
