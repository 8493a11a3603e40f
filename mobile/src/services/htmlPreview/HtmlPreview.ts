import type { ComponentType } from 'react';

export interface HtmlPreviewProps {
  /** A self-contained document whose viewport meta tag sets its width. */
  html: string;
  /** Enables scrolling and zooming. */
  isInteractive: boolean;
}

/** Fills its parent and scales the document to that width. It runs no script and opens no link. */
export type HtmlPreview = ComponentType<HtmlPreviewProps>;
