import { observable } from "@legendapp/state";
import { act, renderHook } from "@testing-library/react-native";

import { useThrottledValue } from "../use-throttled-value";

test("a burst of changes renders its first and its last value", () => {
  jest.useFakeTimers();
  const count$ = observable(0);
  const renderedValues: number[] = [];
  renderHook(() => renderedValues.push(useThrottledValue(count$)));

  for (const count of [1, 2, 3]) act(() => count$.set(count));
  act(() => jest.runAllTimers());

  expect(renderedValues).toEqual([0, 1, 3]);
});
