// Written by `npm run films:stills`.
import push from "./push";
import pull from "./pull";
import squat from "./squat";
import hinge from "./hinge";
import core from "./core";
import carry from "./carry";
import isolation from "./isolation";

export const stills: Record<string, number | undefined> = {
  ...push,
  ...pull,
  ...squat,
  ...hinge,
  ...core,
  ...carry,
  ...isolation,
};
