import { Image } from "react-native";
import sheet from "../../../assets/stills/sheet.json";
import type { StillImageProps } from "./StillImage";

const { columns, ids } = sheet;
const rows = Math.ceil(ids.length / columns);

/** One tile of a sheet that holds them all: fetching stills by name would tell the host what is in the plan. */
export function StillImage({ exerciseId, size }: StillImageProps) {
  const place = ids.indexOf(exerciseId);
  return (
    <Image
      source={require("../../../assets/stills/sheet.webp")}
      style={{
        position: "absolute",
        width: columns * size,
        height: rows * size,
        left: -(place % columns) * size,
        top: -Math.floor(place / columns) * size,
      }}
    />
  );
}
