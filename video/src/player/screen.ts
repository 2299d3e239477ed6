/** The picture: the stage's canvas, the guides over it, and the labels of a comparison. */
import type { Build } from "@workout/engine/film";
import { assembleAthlete } from "../athlete/mesh";
import type { Parts } from "../athlete/pack";
import type { Moment } from "../film/moment";
import type { Script } from "../film/script";
import { LABEL_HEIGHT, shotsFor, Takes } from "../film/shots";
import type { View } from "../motion/types";
import { drawGuides, Stage, type Shot } from "../stage/stage";
import { byId } from "./dom";
import type { Quality } from "./quality";

export interface Look {
  build: Build;
  quality: Quality;
  turn: View;
  width: number;
  height: number;
}

export class Screen {
  private readonly takes: Takes;
  private readonly guides = byId<HTMLCanvasElement>("guides");
  // The hint keeps these few strokes off the GPU, where they cost a slow device as much as the athlete does.
  private readonly pen = this.guides.getContext("2d", { willReadFrequently: true })!;
  private readonly labels = [byId("mistake"), byId("correct")];
  private readonly divider = byId("divider");
  private stage?: Stage;
  private shown?: Look;

  constructor(
    private readonly script: Script,
    private readonly parts: Parts,
    private readonly onRestored: () => void,
  ) {
    this.takes = new Takes(script.film);
  }

  /** Antialiasing is fixed when a WebGL context is made, so a change of it takes a new stage. */
  private stageFor({ rough }: Quality): Stage {
    if (this.stage && this.shown?.quality.rough === rough) return this.stage;
    const stage = new Stage(rough);
    stage.canvas.addEventListener("webglcontextrestored", this.onRestored);
    this.guides.before(stage.canvas);
    this.stage?.canvas.remove();
    this.stage?.dispose();
    this.shown = undefined;
    return (this.stage = stage);
  }

  private markComparison(shots: Shot[]): void {
    for (const element of [...this.labels, this.divider]) element.hidden = shots.length < 2;
    if (shots.length < 2) return;
    const corners = shots.map(({ box }) => `translate(${box.x}px, ${box.y - LABEL_HEIGHT}px)`);
    this.labels.forEach((label, at) => (label.style.transform = corners[at]!));
    this.divider.style.transform = corners[1]!;
  }

  draw(moment: Moment, look: Look): void {
    const { build, quality, turn, width, height } = look;
    const stage = this.stageFor(quality);
    const { shown, guides, pen } = this;
    if (shown?.build !== build)
      stage.cast(assembleAthlete(this.parts, build), this.script.muscles, this.takes.of().working);
    if (shown?.width !== width || shown.height !== height || shown.quality !== quality) {
      stage.resize(width, height, quality.pixelRatio);
      guides.width = width * quality.pixelRatio;
      guides.height = height * quality.pixelRatio;
      pen.scale(quality.pixelRatio, quality.pixelRatio);
    }
    this.shown = look;

    const shots = shotsFor(this.takes, moment, { x: 0, y: 0, width, height }, turn);
    stage.draw(shots);
    this.markComparison(shots);
    guides.hidden = !moment.guide;
    if (!moment.guide) return;
    pen.clearRect(0, 0, width, height);
    drawGuides(pen, shots);
  }
}
