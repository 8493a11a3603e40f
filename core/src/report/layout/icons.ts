import { html } from '../../html';
import { PALETTE } from './palette';

export const LOGO = html`<svg
  class="icon"
  width="48"
  height="48"
  viewBox="22 23 76 76"
  stroke-width="8"
>
  <path d="M27 42v15M38 33v36M49 36v43M71 36v43M82 33v36M93 42v15" />
  <path d="M60 46v44" stroke="${PALETTE.logoAccent}" />
</svg>`;

export const EDIT_ICON = html`<svg
  class="icon"
  width="11"
  height="11"
  viewBox="0 0 12 12"
  stroke-width="1.2"
>
  <path d="M6 2H2.5A1.5 1.5 0 0 0 1 3.5v6A1.5 1.5 0 0 0 2.5 11h6A1.5 1.5 0 0 0 10 9.5V6M5 7l6-6" />
</svg>`;

export const INFO_ICON = html`<svg class="icon" width="18" height="18" stroke-width="1.8">
  <circle cx="9" cy="9" r="8" fill="currentColor" />
  <path d="M9 5.1v.1M9 8.5V13" stroke="${PALETTE.murmurPanel}" />
</svg>`;

export const CHECK_ICON = html`<svg class="icon" width="14" height="14" stroke-width="1.5">
  <circle cx="7" cy="7" r="7" fill="${PALETTE.accent}" stroke="none" />
  <path d="M4.2 7.3l2 2 3.6-4.4" stroke="${PALETTE.paper}" />
</svg>`;

export const MOON_ICON = html`<svg class="icon" width="14" height="14">
  <path d="M5 1.2A6.1 6.1 0 1 0 12.8 9 6.4 6.4 0 0 1 5 1.2z" fill="currentColor" />
</svg>`;

export const FLAG_ICON = html`<svg
  class="icon tone-murmur"
  width="14"
  height="14"
  stroke-width="1.5"
>
  <path d="M7 1.5l6 10.5H1z" fill="currentColor" />
  <path d="M7 5v3M7 10.3v.1" stroke="${PALETTE.paper}" />
</svg>`;

export const MEDICINE_ICON = html`<svg class="icon" width="14" height="14" stroke-width="1.3">
  <path d="M5 4V1.5h4V4" />
  <rect x="1" y="4" width="12" height="9" rx="1.5" fill="currentColor" />
  <path d="M7 6.5v4M5 8.5h4" stroke="${PALETTE.paper}" />
</svg>`;

export const CALENDAR_ICON = html`<svg class="icon" width="14" height="14" stroke-width="1.3">
  <rect x="1" y="2.5" width="12" height="10.5" rx="1.5" fill="currentColor" />
  <path d="M4 1v2M10 1v2" />
  <path d="M1 5.5h12M4 8h.1M7 8h.1M10 8h.1M4 10.5h.1M7 10.5h.1" stroke="${PALETTE.paper}" />
</svg>`;
