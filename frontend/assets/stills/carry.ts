// Written by `npm run films:stills`.
// prettier-ignore
export default {
  "farmers-carry": require("./farmers-carry.webp"),
  "trap-bar-carry": require("./trap-bar-carry.webp"),
  "suitcase-carry": require("./suitcase-carry.webp"),
  "goblet-carry": require("./goblet-carry.webp"),
  "kettlebell-front-rack-carry": require("./kettlebell-front-rack-carry.webp"),
  "waiters-carry": require("./waiters-carry.webp"),
  "cross-body-carry": require("./cross-body-carry.webp"),
};
