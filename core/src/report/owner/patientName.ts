import { html, type Html } from '../../html';
import { estimateWidthEm } from '../layout/wrapText';

const MAX_INLINE_NAME_WIDTH_EM = 7.5;

/** Returns name when it fits the report's one-line labels, and otherwise fallback. */
export function getInlineName(name: string, fallback: string): string {
  return estimateWidthEm(name) <= MAX_INLINE_NAME_WIDTH_EM ? name : fallback;
}

/** Replaces {name}, isolated so that a right-to-left name cannot reorder the sentence. */
export function insertName(template: string, name: string): Html {
  const [firstPart, ...otherParts] = template.split('{name}');
  return html`${firstPart}${otherParts.map((part) => html`<bdi>${name}</bdi>${part}`)}`;
}
