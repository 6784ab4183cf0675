/** A request size that halves when a request was too large or too slow, and doubles after a success. */
export class BatchSize {
  private readonly maximum: number;
  value: number;

  constructor(maximum: number) {
    this.maximum = maximum;
    this.value = maximum;
  }

  halve(attemptedSize: number): void {
    this.value = Math.ceil(attemptedSize / 2);
  }

  double(): void {
    this.value = Math.min(this.value * 2, this.maximum);
  }
}
