* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text-primary);
  font:
    0.9375rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
.column {
  width: 100%;
  max-width: 1040px;
  margin: 0 auto;
  padding: 20px;
}
header {
  border-bottom: 3px solid #2f6bd8;
  background: #0a2540;
  color: #c9d8ee;
}
header .column {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 16px;
}
header strong {
  display: block;
  color: #ffffff;
  font-size: 1.0625rem;
}
main {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 20px;
}
h1 {
  font-size: 1.875rem;
  font-weight: 800;
  letter-spacing: -0.6px;
  line-height: 1.2;
}
h1 span,
h2 span,
h3 span {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 400;
  letter-spacing: 0;
  text-transform: none;
}
h2 {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  margin-bottom: 8px;
  color: var(--text-secondary);
  font-size: 0.6875rem;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.patient p,
.closed p,
.notes,
.detail,
dt {
  color: var(--text-secondary);
}
.closed {
  gap: 8px;
  padding-top: 15vh;
  text-align: center;
}
.question {
  padding: 16px;
  border-radius: 20px;
  background: color-mix(in srgb, var(--accent-text) 12%, transparent);
}
.question h2 {
  color: var(--accent-text);
}
.question p {
  font-size: 1rem;
  font-weight: 600;
  white-space: pre-line;
}
.card {
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.card > * {
  display: grid;
  padding: 12px 0;
}
.card > * + * {
  border-top: 1px solid var(--border);
}
li {
  grid-template-columns: 44px minmax(0, 1fr) 5.25rem;
  align-items: center;
  column-gap: 12px;
}
li h3 {
  grid-area: 1 / 2;
  font-size: 0.9375rem;
}
li svg {
  grid-area: 2 / 2;
  width: 100%;
  height: 40px;
}
li progress {
  grid-area: 3 / 2;
  width: 100%;
  height: 3px;
  border: 0;
  appearance: none;
  background: transparent;
}
li progress::-webkit-progress-bar {
  background: transparent;
}
li progress::-webkit-progress-value {
  background: var(--accent-text);
}
li .detail {
  grid-area: 4 / 2 / 5 / 4;
  font-size: 0.8125rem;
}
li .grade {
  display: grid;
  grid-area: 1 / 3 / 4;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  text-align: right;
}
li .grade b {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.1;
}
li .grade.murmur,
.caution dt,
.caution dd {
  color: var(--warning-text);
}
path.heart {
  fill: var(--text-primary);
  stroke: var(--text-primary);
  stroke-width: 0.6;
}
path.murmur {
  fill: #d99a2b;
  stroke: #d99a2b;
}
button {
  display: grid;
  grid-area: 1 / 1 / 5;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 50%;
  background: var(--primary-tint);
  cursor: pointer;
}
button::before {
  content: '';
  width: 14px;
  height: 16px;
  background: var(--primary);
  clip-path: polygon(15% 0, 100% 50%, 15% 100%);
}
button[aria-pressed='true']::before {
  background: linear-gradient(90deg, var(--primary) 35%, transparent 35% 65%, var(--primary) 65%);
  clip-path: none;
}
button:active {
  opacity: 0.6;
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}
dl.card > div {
  grid-template-columns: 6.5rem minmax(0, 1fr);
  column-gap: 12px;
}
.notes {
  display: grid;
  gap: 4px;
  font-size: 0.8125rem;
}
.notes strong,
footer strong {
  color: var(--text-primary);
}
footer {
  position: sticky;
  bottom: 0;
  background: var(--surface);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
}
footer p {
  padding: 9px 20px;
}
.disclaimer {
  background: var(--banner);
  color: var(--warning-text);
  font-weight: 600;
}
@media (min-width: 860px) {
  main:not(.closed) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .patient,
  .question,
  .notes {
    grid-column: 1 / -1;
  }
}
