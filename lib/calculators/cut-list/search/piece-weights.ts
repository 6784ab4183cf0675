import type { Piece, Problem } from '../problem';
import type { Random } from '../random';

/** Above 1, so that one large piece outweighs several small ones of the same total area. */
const AREA_EXPONENT = 1.15;
const GROWTH_RATE = 0.0055;
const DECAY_RATE = 0.022;
const MAX_ORDER_NOISE = 0.85;

/**
 * How hard each piece is to place, in sheets. A weight starts from the piece's area and grows while the
 * piece stays unplaced, until it displaces pieces that are easier to fit elsewhere.
 */
export class PieceWeights {
  readonly meanInitialWeight: number;
  private readonly initialWeights: number[];
  private readonly weights: number[];
  private readonly sortKeys: number[];

  constructor({ pieces, sheetArea }: Problem) {
    this.initialWeights = pieces.map((piece) => (piece.area / sheetArea) ** AREA_EXPONENT);
    this.meanInitialWeight = this.initialWeights.reduce((sum, weight) => sum + weight) / pieces.length;
    this.weights = this.initialWeights.slice();
    this.sortKeys = this.initialWeights.slice();
  }

  getWeight(piece: Piece): number {
    return this.weights[piece.index]!;
  }

  /** Returns the new total weight of `pieces`. */
  increaseWeights(pieces: readonly Piece[]): number {
    let totalWeight = 0;
    for (const { index } of pieces) {
      this.weights[index]! += GROWTH_RATE * this.initialWeights[index]!;
      totalWeight += this.weights[index]!;
    }
    return totalWeight;
  }

  /** Moves every weight part of the way back to its initial value. */
  decayWeights(): void {
    const { weights, initialWeights } = this;
    for (let index = 0; index < weights.length; index++) {
      weights[index]! -= DECAY_RATE * (weights[index]! - initialWeights[index]!);
    }
  }

  /** Sorts `pieces` in place, heaviest first, with random noise. */
  sortPieces(pieces: Piece[], random: Random): void {
    const { weights, sortKeys } = this;
    const noise = MAX_ORDER_NOISE * random();
    for (const { index } of pieces) sortKeys[index] = weights[index]! * Math.exp(noise * random());
    pieces.sort((left, right) => sortKeys[right.index]! - sortKeys[left.index]!);
  }
}
