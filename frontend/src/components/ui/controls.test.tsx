import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Button } from "./Button";
import { Metric } from "./Metric";

test("a button takes no tap while its work runs, and shows it once that is slow", async () => {
  jest.useFakeTimers();
  let finish;
  const onPress = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  render(<Button title="Save" onPress={onPress} />);
  const tap = () => fireEvent.press(screen.getByLabelText("Save"));
  tap();
  tap();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByLabelText("Save")).toBeDisabled();
  tap();
  expect(onPress).toHaveBeenCalledTimes(1);

  await act(async () => finish());
  tap();
  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each([
  [0, "Sets"],
  [1, "Set"],
  [2, "Sets"],
])("a metric of %i is named %s", (value, name) => {
  render(<Metric noun="Set" value={value} />);
  expect(screen.getByText(name)).toBeOnTheScreen();
});
