import { act, renderHook } from "@testing-library/react-native";

import { useNow } from "../use-now";

test("the time advances every minute", () => {
  jest.useFakeTimers({ now: new Date("2027-01-05T10:00:30Z") });
  const { result } = renderHook(useNow);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toEqual(new Date("2027-01-05T10:01:00Z"));
});
