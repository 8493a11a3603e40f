import { createSeededRandom } from '@thrum/core/testing';
import { CHOSEN_YEAR } from './facts';

/** Every choice of a run, so that its seed reproduces it. */
export class Random {
  private readonly getFraction: () => number;
  private idCount = 0;
  private weightCount = 0;
  private breathCount = 0;
  private dayCount = 0;

  constructor(private readonly seed: number) {
    this.getFraction = createSeededRandom(seed);
  }

  /** No id is a prefix of another. */
  createId(): string {
    return `${this.seed}-${String(++this.idCount).padStart(5, '0')}`;
  }

  /** Returns text that the checker can find again in any field. */
  createToken(): string {
    return `token-${this.createId()}`;
  }

  /** No two calls return the same weight. */
  createWeightKg(): number {
    return (500 + ++this.weightCount) / 100;
  }

  /** No two calls return the same count. */
  createBreathCount(): number {
    return 10 + ++this.breathCount;
  }

  /** No two calls return the same day. */
  createVisitDate(): string {
    return new Date(Date.UTC(Number(CHOSEN_YEAR), 0, 2 + this.dayCount++, 12)).toISOString();
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  pickItem<TItem>(items: readonly TItem[]): TItem {
    return items[this.getInteger(0, items.length - 1)];
  }

  pickWeightedItem<TItem>(weightedItems: [weight: number, item: TItem][]): TItem {
    return this.pickItem(
      weightedItems.flatMap(([weight, item]) => Array<TItem>(weight).fill(item)),
    );
  }
}
