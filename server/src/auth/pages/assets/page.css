* {
  box-sizing: border-box;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}

body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 440px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  color: var(--text-primary);
  font:
    0.9375rem/1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
}

header,
.state h1 {
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.4px;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
}

h1 {
  margin-bottom: 4px;
  font-size: 1.875rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.6px;
}

p,
footer,
label,
h2 {
  color: var(--text-secondary);
}

footer {
  font-size: 0.8125rem;
  text-align: center;
}

label,
h2 {
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

form {
  margin-top: 8px;
}

label {
  display: inline-block;
  margin: 12px 0 8px;
}

.field {
  position: relative;
}

/* iOS zooms in on a focused field whose text is under 16 px. */
input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

input[name='password'] {
  padding-right: 4.5rem;
}

a,
button {
  border: 0;
  background: none;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  touch-action: manipulation;
}

a:active,
button:active,
[aria-busy] .primary {
  opacity: 0.6;
}

.link {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  color: var(--accent-text);
  font-size: 0.8125rem;
}

.field .link {
  position: absolute;
  inset: 0 0 0 auto;
  padding: 0 16px;
}

.actions {
  display: grid;
  gap: 8px;
  margin-top: 16px;
}

form > .link {
  margin: -8px 0 -8px;
}

.button {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 8px 16px;
  border-radius: 14px;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 1rem;
  text-align: center;
}

.button[hidden] {
  display: none;
}

.primary {
  min-height: 52px;
  background: var(--primary);
  color: var(--on-primary);
}

.destructive {
  background: var(--danger-tint);
  color: var(--danger-text);
}

article h2 {
  margin: 24px 0 8px;
}

article p + p {
  margin-top: 8px;
}

article a {
  color: var(--accent-text);
}

article h2 ~ p {
  color: var(--text-primary);
}

.caption {
  margin-top: 8px;
  font-size: 0.8125rem;
}

.caption[role='alert'] {
  color: var(--danger-text);
}

.notice {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.danger {
  background: var(--danger-tint);
  color: var(--danger-text);
}

.warning {
  background: var(--banner);
  color: var(--warning-text);
}

.card {
  display: grid;
  gap: 16px;
  margin-top: 20px;
  padding: 20px 16px 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  text-align: center;
}

code {
  font:
    700 1.375rem/1.3 ui-monospace,
    monospace;
  -webkit-user-select: all;
  user-select: all;
}

.state {
  margin: auto 0;
  padding-bottom: 48px;
  text-align: center;
}

.state svg {
  margin-bottom: 20px;
  color: var(--danger);
}
