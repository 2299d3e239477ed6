import { Image } from "react-native";
import { stills } from "../../../assets/stills";

export interface StillImageProps {
  exerciseId: string;
  size: number;
}

export const StillImage = ({ exerciseId, size }: StillImageProps) => (
  <Image source={stills[exerciseId]} style={{ width: size, height: size }} />
);
