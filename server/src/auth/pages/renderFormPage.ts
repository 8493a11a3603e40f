import { html, type Html } from '@thrum/core/html';
import type { AuthorizationRequest } from '../AuthorizationServer';
import { generateRecoveryCode } from '../secrets';
import type { Form, FormField, FormLink } from './forms';
import { renderLayout } from './renderLayout';

interface FormState {
  /** The submitted text by field name. Passwords are never rendered. */
  values?: Record<string, string>;
  fieldErrors?: Record<string, string[] | undefined>;
  formError?: string;
}

function renderField(field: FormField, { values = {}, fieldErrors = {} }: FormState): Html {
  const { name, label, type, autocomplete, autocapitalize = 'none' } = field;
  const isPassword = type === 'password';
  const error = fieldErrors[name]?.[0];

  return html`<label for="${name}">${label}</label>
    <div class="field">
      <input
        id="${name}"
        name="${name}"
        type="${type}"
        value="${isPassword ? '' : (values[name] ?? '')}"
        required
        autocomplete="${autocomplete}"
        autocapitalize="${autocapitalize}"
        autocorrect="off"
        spellcheck="false"
        aria-describedby="${name}-note"
        aria-invalid="${String(error !== undefined)}"
      />
      ${isPassword && html`<button type="button" class="link" data-reveal aria-controls="${name}">Show</button>`}
    </div>
    <p id="${name}-note" class="caption" role="${error ? 'alert' : 'note'}">
      ${error ?? field.hint ?? ''}
    </p>`;
}

/** Each link carries query, so that the authorization request continues on the other forms. */
export function renderFormPage(
  form: Form,
  query: Partial<AuthorizationRequest>,
  state: FormState = {},
): string {
  const renderLink = (link: FormLink, className: string): Html =>
    html`<a class="${className}" href="${link.path}?${String(new URLSearchParams(query))}"
      >${link.label}</a
    >`;

  return renderLayout(
    form.title,
    html`<h1>${form.title}</h1>
      <p>${form.subtitle}</p>
      ${state.formError !== undefined && html`<p class="notice danger" role="alert">${state.formError}</p>`}
      <form method="post" novalidate>
        ${form.fields.map((field) => renderField(field, state))}
        ${form.issuesRecoveryCode && html`<input type="hidden" name="newRecoveryCode" value="${generateRecoveryCode()}" />`}
        ${form.helpLink !== undefined && renderLink(form.helpLink, 'link')}
        <div class="actions">
          <button class="button primary ${form.isDestructive && 'destructive'}">
            ${form.submitLabel}
          </button>
          ${renderLink(form.alternativeLink, 'button')}
        </div>
      </form>`,
  );
}
