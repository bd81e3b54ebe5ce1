// The map camera's geometry.

import { expect } from "chai";

import { CITY_CENTER } from "../../constants/city.js";
import { getDestinationPoint } from "../../utils/geo.js";
import { getFittedCamera, getPixelOffset } from "../../utils/mapCamera.js";

const AREA = { left: -150, right: 100, top: -200, bottom: 50 };

function fitPoint(to, area = AREA) {
  return getFittedCamera({ from: CITY_CENTER, to, area, maxZoom: 17 });
}

describe("map camera", () => {
  it("projects with 512-pixel Web Mercator tiles", () => {
    const { x, y } = getPixelOffset(
      { center: { lat: 0, lng: 0 }, zoom: 2 },
      { lat: 66.51326, lng: 90 },
    );
    expect(x).to.be.closeTo(512, 0.01);
    expect(y).to.be.closeTo(-512, 0.01);
  });

  it("fits two points to the edges of an off-center area", () => {
    const eastPoint = getDestinationPoint(CITY_CENTER, 90, 3000);
    const camera = fitPoint(eastPoint);
    expect(getPixelOffset(camera, CITY_CENTER).x).to.be.closeTo(
      AREA.left,
      0.01,
    );
    expect(getPixelOffset(camera, eastPoint).x).to.be.closeTo(AREA.right, 0.01);
  });

  it("fits identical points at maxZoom", () => {
    expect(fitPoint(CITY_CENTER).zoom).to.equal(17);
  });

  it("keeps a usable zoom in an area without height", () => {
    const northPoint = getDestinationPoint(CITY_CENTER, 0, 1000);
    expect(
      fitPoint(northPoint, { ...AREA, top: AREA.bottom }).zoom,
    ).to.be.within(10, 13);
  });

  it("fits a pole within the map's latitude range", () => {
    expect(fitPoint({ lat: 90, lng: 0 }).center.lat).to.be.within(-85, 85);
  });
});
