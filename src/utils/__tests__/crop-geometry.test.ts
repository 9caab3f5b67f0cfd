import {
  getContainedSize,
  getCoveringSize,
  getCropRectangle,
  IDENTITY_TRANSFORM,
  limitSize,
  panTransform,
  rotateSize,
  unrotateRectangle,
  zoomTransform,
} from "@/utils/crop-geometry";

const CENTER = { x: 0, y: 0 };
const PORTRAIT_IMAGE = { width: 3000, height: 4000 };
const BOUNDS = {
  baseSize: { width: 360, height: 480 },
  frameSize: { width: 360, height: 270 },
  maxZoom: 4,
};

describe("sizes", () => {
  it("limits a contained size by the height of a flat container", () => {
    expect(getContainedSize(4 / 3, { width: 800, height: 300 })).toEqual({
      width: 400,
      height: 300,
    });
  });

  it("covers a landscape frame with a portrait photo", () => {
    expect(getCoveringSize(3 / 4, BOUNDS.frameSize)).toEqual({ width: 360, height: 480 });
  });

  it.each([
    [90, { width: 4000, height: 3000 }],
    [180, { width: 3000, height: 4000 }],
    [270, { width: 4000, height: 3000 }],
  ])("rotates a size by %i degrees", (degrees, expected) => {
    expect(rotateSize(PORTRAIT_IMAGE, degrees)).toEqual(expected);
  });

  it("scales a large photo down to the edge limit", () => {
    expect(limitSize(PORTRAIT_IMAGE, 2048)).toEqual({ width: 1536, height: 2048 });
  });

  it("does not scale a small photo up", () => {
    expect(limitSize({ width: 800, height: 600 }, 2048)).toEqual({ width: 800, height: 600 });
  });
});

describe("panTransform", () => {
  it("stops where the photo's edge meets the frame", () => {
    expect(panTransform(IDENTITY_TRANSFORM, { x: 50, y: 900 }, BOUNDS)).toEqual({
      zoom: 1,
      x: 0,
      y: 105,
    });
  });

  it("keeps a photo centred on an axis where it is smaller than the frame", () => {
    const bounds = { ...BOUNDS, frameSize: { width: 360, height: 800 } };

    expect(panTransform(IDENTITY_TRANSFORM, { x: 0, y: 60 }, bounds).y).toBe(0);
  });
});

describe("zoomTransform", () => {
  it("keeps the photo's point under the focal point", () => {
    expect(zoomTransform(IDENTITY_TRANSFORM, 2, { x: 90, y: -40 }, BOUNDS)).toEqual({
      zoom: 2,
      x: -90,
      y: 40,
    });
  });

  it("stops at the maximum zoom", () => {
    expect(zoomTransform(IDENTITY_TRANSFORM, 10, CENTER, BOUNDS).zoom).toBe(4);
  });

  it("keeps the frame covered when zooming out from a corner", () => {
    expect(zoomTransform({ zoom: 2, x: 180, y: 345 }, 0.1, CENTER, BOUNDS)).toEqual({
      zoom: 1,
      x: 0,
      y: 105,
    });
  });
});

describe("getCropRectangle", () => {
  it("takes the middle of an untouched photo", () => {
    expect(getCropRectangle(PORTRAIT_IMAGE, IDENTITY_TRANSFORM, BOUNDS)).toEqual({
      originX: 0,
      originY: 875,
      width: 3000,
      height: 2250,
    });
  });

  it("takes the top left corner of a photo dragged to the bottom right", () => {
    expect(getCropRectangle(PORTRAIT_IMAGE, { zoom: 2, x: 180, y: 345 }, BOUNDS)).toEqual({
      originX: 0,
      originY: 0,
      width: 1500,
      height: 1125,
    });
  });

  it.each([1, 1.37, 2.999, 4])(
    "ends at the last pixel of an odd-sized image at zoom %d",
    (zoom) => {
      const imageSize = { width: 1001, height: 1333 };
      const bounds = { ...BOUNDS, baseSize: getCoveringSize(1001 / 1333, BOUNDS.frameSize) };
      const transform = panTransform({ zoom, x: 0, y: 0 }, { x: -9999, y: -9999 }, bounds);

      const crop = getCropRectangle(imageSize, transform, bounds);

      expect([crop.originX + crop.width, crop.originY + crop.height]).toEqual([1001, 1333]);
    },
  );
});

describe("unrotateRectangle", () => {
  it.each([
    [0, { originX: 0, originY: 0, width: 400, height: 300 }],
    [90, { originX: 0, originY: 3600, width: 300, height: 400 }],
    [180, { originX: 2600, originY: 3700, width: 400, height: 300 }],
    [270, { originX: 2700, originY: 0, width: 300, height: 400 }],
  ])(
    "finds the corner that a rotation by %i degrees moved to the top left",
    (degrees, expected) => {
      const topLeft = { originX: 0, originY: 0, width: 400, height: 300 };

      expect(unrotateRectangle(topLeft, rotateSize(PORTRAIT_IMAGE, degrees), degrees)).toEqual(
        expected,
      );
    },
  );
});
