import { addressOf } from "./client";

export const filmUrl = (videoId: string): string => addressOf(`/videos/${videoId}`);
