import {
  createCountryCamera,
  getViewport,
  projectCoordinates,
  unprojectPoint,
} from "../map-geometry";

const COLOGNE = { lat: 50.94, lng: 6.96 };
const SIZE = { width: 390, height: 760 };

test("unprojecting a projected point returns its coordinates", () => {
  const coordinates = unprojectPoint(projectCoordinates(COLOGNE, 7), 7);

  expect(coordinates).toEqual({ lat: expect.closeTo(50.94, 8), lng: expect.closeTo(6.96, 8) });
});

test.each([3, 5.7, 7.49, 12, 19.9])("the viewport covers the screen at zoom %s", (zoom) => {
  const { minLat, maxLat, minLng, maxLng } = getViewport({ ...COLOGNE, zoom }, SIZE);

  const center = projectCoordinates(COLOGNE, zoom);
  const topLeft = projectCoordinates({ lat: maxLat, lng: minLng }, zoom);
  const bottomRight = projectCoordinates({ lat: minLat, lng: maxLng }, zoom);
  expect(Math.min(center.x - topLeft.x, bottomRight.x - center.x)).toBeGreaterThan(SIZE.width / 2);
  expect(Math.min(center.y - topLeft.y, bottomRight.y - center.y)).toBeGreaterThan(SIZE.height / 2);
});

test("a slightly different camera has the same viewport", () => {
  const expected = getViewport({ ...COLOGNE, zoom: 7.5 }, SIZE);

  expect(getViewport({ lat: 50.941, lng: 6.961, zoom: 7.499 }, SIZE)).toEqual(expected);
});

test("the viewport of the whole world has valid longitudes", () => {
  expect(getViewport({ ...COLOGNE, zoom: 0.6 }, SIZE)).toMatchObject({ minLng: -180, maxLng: 180 });
});

test.each([SIZE, { width: 320, height: 300 }])(
  "Germany fits into $width × $height points",
  (size) => {
    const { zoom } = createCountryCamera(size);

    const northWest = projectCoordinates({ lat: 55.06, lng: 5.87 }, zoom);
    const southEast = projectCoordinates({ lat: 47.27, lng: 15.04 }, zoom);
    expect(southEast.x - northWest.x).toBeLessThan(size.width);
    expect(southEast.y - northWest.y).toBeLessThan(size.height);
  },
);
