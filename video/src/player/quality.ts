/** Lowers the picture's quality, a step at a time, while the device cannot keep up. */
export interface Quality {
  pixelRatio: number;
  /** No antialiasing, and a lighter athlete. */
  rough: boolean;
}

/** A phone that saves power draws every 33 ms, and is not slow. */
const SLOW_FRAME_MS = 37;
const FRAMES_JUDGED = 9;

export class QualityGovernor {
  private readonly levels: Quality[];
  private intervals: number[] = [];

  constructor(devicePixelRatio: number) {
    const ratios = new Set([2, 1.5, 1].map((ratio) => Math.min(ratio, devicePixelRatio)));
    this.levels = [
      ...[...ratios].map((pixelRatio) => ({ pixelRatio, rough: false })),
      { pixelRatio: Math.min(1, devicePixelRatio), rough: true },
    ];
  }

  get quality(): Quality {
    return this.levels[0]!;
  }

  /** The median decides, so that one hitch costs nothing. */
  record(frameMs: number): void {
    if (this.intervals.push(frameMs) < FRAMES_JUDGED) return;
    const median = this.intervals.sort((a, b) => a - b)[FRAMES_JUDGED >> 1]!;
    this.intervals = [];
    if (median > SLOW_FRAME_MS && this.levels.length > 1) this.levels.shift();
  }
}
