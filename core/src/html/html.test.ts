import { html } from './html';

describe('html', () => {
  it('escapes markup and quotes in a value', () => {
    const text = `<script>"a" & 'b'</script>`;

    expect(String(html`${text}`)).toBe(
      '&lt;script&gt;&quot;a&quot; &amp; &#39;b&#39;&lt;/script&gt;',
    );
  });

  it('escapes the text of nested templates once', () => {
    const items = ['a<', 'b&'].map((text) => html`<i>${text}</i>`);

    expect(String(html`<b>${items}</b>`)).toBe('<b><i>a&lt;</i><i>b&amp;</i></b>');
  });

  it('renders nothing for false, null and undefined', () => {
    expect(String(html`${false}${null}${undefined}`)).toBe('');
  });

  it('renders 0', () => {
    expect(String(html`${0}`)).toBe('0');
  });
});
