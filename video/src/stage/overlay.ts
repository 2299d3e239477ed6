import type { PerspectiveCamera, Vector3 } from "three";
import type { Box } from "./framing";
import type { Mark } from "./guides";
import { COLOURS } from "./palette";

/** Draws marks as a camera sees them, with a dark edge that keeps them clear on pale skin. */
export function drawMarks(
  pen: CanvasRenderingContext2D,
  marks: Mark[],
  camera: PerspectiveCamera,
  box: Box,
  colour: string,
): void {
  const weight = Math.max(2.2, Math.min(box.width, box.height) / 105);
  const onScreen = (point: Vector3) => {
    const { x, y } = point.clone().project(camera);
    return [box.x + ((x + 1) / 2) * box.width, box.y + ((1 - y) / 2) * box.height] as const;
  };
  const stroke = (style: string, width: number) => {
    pen.strokeStyle = style;
    pen.lineWidth = width;
    pen.stroke();
  };

  pen.save();
  pen.beginPath();
  pen.rect(box.x, box.y, box.width, box.height);
  pen.clip();
  pen.lineCap = pen.lineJoin = "round";
  for (const mark of marks) {
    pen.beginPath();
    pen.setLineDash(mark.kind === "reference" ? [weight * 1.5, weight * 2] : []);
    if (mark.kind === "dot") pen.arc(...onScreen(mark.at), weight * 0.9, 0, Math.PI * 2);
    else if (mark.kind === "ring") {
      const [x, y] = onScreen(mark.at);
      const [, top] = onScreen(mark.at.clone().addScaledVector(camera.up, mark.radius));
      pen.arc(x, y, Math.abs(y - top), 0, Math.PI * 2);
    } else for (const point of mark.points) pen.lineTo(...onScreen(point));
    const width = weight * { line: 1, dot: 1.8, ring: 0.8, reference: 0.5 }[mark.kind];
    stroke("#0006", width + 1.5);
    stroke(mark.kind === "reference" ? COLOURS.guide : colour, width);
  }
  pen.restore();
}

export function paintBackdrop(pen: CanvasRenderingContext2D, { x, y, width, height }: Box): void {
  const [centreX, centreY] = [x + width / 2, y + height * 0.55];
  const glow = pen.createRadialGradient(
    centreX,
    centreY,
    0,
    centreX,
    centreY,
    Math.max(width, height) * 0.95,
  );
  glow.addColorStop(0, COLOURS.backdropCentre);
  glow.addColorStop(1, COLOURS.backdropEdge);
  pen.fillStyle = glow;
  pen.fillRect(x, y, width, height);
}
