import { MAX_UPLOAD_BYTES } from '@thrum/core/api';
import { HttpError } from './HttpError';

const DEFAULT_MAX_PENDING_BYTES = 2 * MAX_UPLOAD_BYTES;
/** The part of each bound that one account or clinic may hold, which leaves the rest to the others. */
const HOLDER_SHARE = 0.5;

interface Reservation {
  /** The id of an account or of a clinic. */
  holderId: string;
  byteCount: number;
}

export function createBusyError(): HttpError {
  return new HttpError(503, 'server_busy', 'The server is busy. Try again in a moment.', {
    'retry-after': 2,
  });
}

/** Bounds the number and the total size of the requests that hold memory. */
export class AdmissionControl {
  private readonly reservations = new Set<Reservation>();

  constructor(
    private readonly maxPendingCount: number,
    private readonly maxPendingBytes = DEFAULT_MAX_PENDING_BYTES,
  ) {}

  /** Runs task, or throws 503 without running it when byteCount more would exceed a bound. */
  async runTask<TResult>(
    holderId: string,
    byteCount: number,
    task: () => Promise<TResult>,
  ): Promise<TResult> {
    const reservation = { holderId, byteCount };
    const reservations = [...this.reservations, reservation];
    const holderReservations = reservations.filter(
      (otherReservation) => otherReservation.holderId === holderId,
    );
    if (
      !this.isWithinBounds(reservations, 1) ||
      !this.isWithinBounds(holderReservations, HOLDER_SHARE)
    ) {
      throw createBusyError();
    }
    this.reservations.add(reservation);
    try {
      return await task();
    } finally {
      this.reservations.delete(reservation);
    }
  }

  private isWithinBounds(reservations: Reservation[], share: number): boolean {
    const byteCount = reservations.reduce((sum, reservation) => sum + reservation.byteCount, 0);
    return (
      reservations.length <= Math.ceil(share * this.maxPendingCount) &&
      byteCount <= share * this.maxPendingBytes
    );
  }
}
