/** Declares Inter, which stands in for the phone's system font, in a report's document. */
export function addPreviewFont(html: string): string {
  const fontUrl = `${location.origin}/vendor/inter-latin-wght-normal.woff2`;
  const fontFace = `@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url(${fontUrl}); }`;
  return html.replace(
    '</head>',
    `<style>${fontFace} html { scrollbar-width: none; }</style></head>`,
  );
}
