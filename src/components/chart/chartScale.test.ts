import { calculateChartScale } from "./chartScale";

it.each([
  ["one job", [2996], { barHeights: [88], heightAboveAxis: 88, heightBelowAxis: 0 }],
  ["all zeros", [0, 0], { barHeights: [0, 0], heightAboveAxis: 88, heightBelowAxis: 0 }],
  ["all losses", [-50, -20], { barHeights: [-88, -35], heightAboveAxis: 0, heightBelowAxis: 88 }],
  [
    "a small profit and a large loss",
    [5, -120],
    { barHeights: [4, -84], heightAboveAxis: 4, heightBelowAxis: 84 },
  ],
  [
    "a profit too small to see",
    [1, 100000],
    { barHeights: [2, 88], heightAboveAxis: 88, heightBelowAxis: 0 },
  ],
])("fits %s into 88 points", (_name, values, expected) => {
  expect(calculateChartScale(values)).toEqual(expected);
});
