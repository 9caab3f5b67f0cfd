import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";

import { fireLayoutEvents } from "@/testing/native-tree";

import { WeightChart } from "../weight-chart";

test("the area below the line ends at the last weight", () => {
  jest.useFakeTimers();
  const points = [
    { date: "2026-03-01", grams: 100 },
    { date: "2026-04-01", grams: 120 },
  ];

  render(<WeightChart points={points} />);
  fireLayoutEvents();

  const area = screen.UNSAFE_getAllByType(Path).find(({ props }) => /^url/.test(props.fill));
  const [, , lastPointX, cornerX] = area?.props.d.match(/(?<=[ML])[\d.]+/g);
  expect(Number(cornerX)).toBeCloseTo(Number(lastPointX), -1);
});
