import { html } from '@thrum/core/html';
import { renderLayout } from './renderLayout';

export function renderErrorPage(title: string, message: string, technicalDetail = ''): string {
  return renderLayout(
    title,
    html`<section class="state" role="alert">
      <svg viewBox="0 0 116 116" width="116" height="116" fill="currentColor" aria-hidden="true">
        <circle cx="58" cy="58" r="58" opacity="0.06" />
        <circle cx="58" cy="58" r="42" opacity="0.1" />
        <g fill="none" stroke="currentColor" stroke-width="3" stroke-linecap="round">
          <circle cx="58" cy="58" r="18" />
          <path d="M58 49v11m0 7v.1" />
        </g>
      </svg>
      <h1>${title}</h1>
      <p>${message}</p>
      <p class="caption">${technicalDetail}</p>
    </section>`,
  );
}
