import fc from 'fast-check';
import { html } from '../../html';
import { BLOCK_GAP_PX, sumHeights } from './blocks';
import { paginateItems } from './paginateItems';

const PAGE_HEIGHT_PX = 300;

function createBlock(heightPx) {
  return { markup: html``, heightPx };
}

function createSection(rowCount) {
  return { title: 'Notes', rows: Array(rowCount).fill({ markup: html`entry`, heightPx: 20 }) };
}

function countEntriesPerPage(items) {
  return paginateItems(items, PAGE_HEIGHT_PX).map(
    (blocks) => blocks.flatMap(({ markup }) => String(markup).match(/entry/g) ?? []).length,
  );
}

describe('paginateItems', () => {
  it('fills the rest of a page with text and continues it on the next pages', () => {
    expect(countEntriesPerPage([createBlock(166), createSection(20)])).toEqual([5, 13, 2]);
  });

  it('starts a text on the next page when fewer than three rows would fit', () => {
    expect(countEntriesPerPage([createBlock(210), createSection(4)])).toEqual([0, 4]);
  });

  it('returns no empty or overfull page', () => {
    const arbitraryItem = fc.oneof(
      fc.integer({ min: 1, max: PAGE_HEIGHT_PX }).map(createBlock),
      fc.nat(40).map(createSection),
    );
    const property = fc.property(fc.array(arbitraryItem), (items) =>
      paginateItems(items, PAGE_HEIGHT_PX).every(
        (blocks) =>
          blocks.length > 0 &&
          sumHeights(blocks) + (blocks.length - 1) * BLOCK_GAP_PX <= PAGE_HEIGHT_PX,
      ),
    );
    fc.assert(property, { seed: 1 });
  });
});
