// A camera is `{center: [lon, lat], scale}`, in pixels per radian of Mercator.
import { geoMercator } from 'd3-geo';

const MIN_SCALE = 250;
const MAX_SCALE = 5_000_000;
const MAX_LATITUDE = 75;
const CLIP_MARGIN = 8;

export const INITIAL_CAMERA = { center: [10, 50], scale: 700 };

/** Puts the camera's center in the middle of the area that `padding` leaves. */
export function createProjection(
  { center, scale },
  { width, height },
  padding,
) {
  return geoMercator()
    .center(center)
    .scale(scale)
    .translate([
      (width + padding.left - padding.right) / 2,
      (height + padding.top - padding.bottom) / 2,
    ])
    .clipExtent([
      [-CLIP_MARGIN, -CLIP_MARGIN],
      [width + CLIP_MARGIN, height + CLIP_MARGIN],
    ]);
}

/** As on both platforms, `edgePadding` adds to the map's own `padding`. */
export function fitCamera({ positions, size, padding, edgePadding }) {
  const getInset = side => padding[side] + edgePadding[side];
  const fitted = geoMercator().fitExtent(
    [
      [getInset('left'), getInset('top')],
      [size.width - getInset('right'), size.height - getInset('bottom')],
    ],
    { type: 'MultiPoint', coordinates: positions },
  );
  const centerPoint = createProjection(
    INITIAL_CAMERA,
    size,
    padding,
  ).translate();
  return zoomCamera(
    { center: fitted.invert(centerPoint), scale: fitted.scale() },
    1,
  );
}

export function panCamera({ center, scale }, deltaX, deltaY) {
  const projection = geoMercator()
    .center(center)
    .scale(scale)
    .translate([deltaX, deltaY]);
  const [lon, lat] = projection.invert([0, 0]);
  return { center: [lon, clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE)], scale };
}

export function zoomCamera({ center, scale }, factor) {
  return { center, scale: clampValue(scale * factor, MIN_SCALE, MAX_SCALE) };
}

function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** The visible `[[west, south], [east, north]]`. */
export function computeVisibleBounds(projection, { width, height }) {
  const left = Math.max(0, projection([-180, 0])[0]);
  const right = Math.min(width, projection([180, 0])[0]);
  return [
    projection.invert([left + 0.01, height]),
    projection.invert([right - 0.01, 0]),
  ];
}
