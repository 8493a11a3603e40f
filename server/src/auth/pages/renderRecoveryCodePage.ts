import { html } from '@thrum/core/html';
import { renderLayout } from './renderLayout';

interface RecoveryCodeNotice {
  title: string;
  message: string;
  recoveryCode: string;
}

export function renderRecoveryCodePage(
  { title, message, recoveryCode }: RecoveryCodeNotice,
  redirectUrl: string,
): string {
  return renderLayout(
    title,
    html`<h1>${title}</h1>
      <p>${message}</p>
      <section class="card">
        <h2>Recovery code</h2>
        <code id="recovery-code">${recoveryCode}</code>
        <button
          type="button"
          class="button"
          data-copy
          aria-controls="recovery-code"
          aria-live="polite"
        >
          Copy code
        </button>
      </section>
      <p class="notice warning">
        You won’t see this code again after you continue. You’ll need it if you forget your
        password.
      </p>
      <div class="actions">
        <a class="button primary" href="${redirectUrl}">I’ve saved it, continue</a>
      </div>`,
  );
}
