import type { Shape } from "../motion/types";
import { vec } from "../rig/math";
import { SIDES } from "../rig/skeleton";
import { locate, type Scene } from "./spots";
import type { Look, Prop, Spot } from "./types";

const PAINTED_FRAME: Required<Look> = {
  name: "",
  finish: "frame",
  role: "frame",
  mayFade: false,
  mayCrop: false,
};

function build(prop: Prop, scene: Scene, inherited: Required<Look>): Shape[] {
  const look = {
    name: prop.name ?? inherited.name,
    finish: prop.finish ?? inherited.finish,
    role: prop.role ?? inherited.role,
    mayFade: prop.mayFade ?? inherited.mayFade,
    mayCrop: prop.mayCrop ?? inherited.mayCrop,
  };
  const place = (spot: Spot) => locate(scene, spot).position;
  switch (prop.kind) {
    case "group":
      return (prop.side === "both" ? SIDES : [prop.side ?? scene.side]).flatMap((side) => {
        const origin = prop.at ? locate({ ...scene, side }, prop.at) : scene.origin;
        return prop.parts.flatMap((part) => build(part, { ...scene, side, origin }, look));
      });
    case "tube": {
      const { radius, hexagonal } = prop;
      const points = prop.path.map(place);
      return points
        .slice(1)
        .map((to, index) => ({ kind: "rod", from: points[index] ?? to, to, radius, hexagonal, ...look }));
    }
    case "plate":
      return [{ kind: "plate", from: place(prop.from), to: place(prop.to), radius: prop.radius, ...look }];
    case "block":
      return [{ kind: "box", ...locate(scene, prop.at), size: vec(...prop.size), ...look }];
    case "ball":
      return [{ kind: "ball", position: place(prop.at), radius: prop.radius, ...look }];
  }
}

export const shapesOf = (props: readonly Prop[], scene: Scene): Shape[] =>
  props.flatMap((prop) => build(prop, scene, PAINTED_FRAME));

export const equipmentOf = (props: readonly Prop[]): string[] =>
  props.flatMap((prop) =>
    prop.kind === "group" ? [...(prop.equipment ? [prop.equipment] : []), ...equipmentOf(prop.parts)] : [],
  );
