import { expect, test } from "vitest";
import { ignoreSecondTap, takesSecondTaps } from "./doubleTap";

const touch = (timestamp, pageY = 700) => ({ nativeEvent: { timestamp, pageX: 200, pageY } });
const isTaken = takesSecondTaps.onStartShouldSetResponderCapture;

test("on a phone, only a touch soon after a press and near it is taken from the controls", () => {
  expect(isTaken(touch(900))).toBe(false);
  ignoreSecondTap(touch(1000));
  expect([touch(1120), touch(1290, 730)].map(isTaken)).toEqual([true, true]);
  expect([touch(1300), touch(1120, 500)].map(isTaken)).toEqual([false, false]);
});
