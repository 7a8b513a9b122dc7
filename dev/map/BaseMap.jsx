// Country outlines: Natural Earth (naturalearthdata.com, public domain), as
// packaged by world-atlas.
import { extent, greatest, tickStep } from 'd3-array';
import { geoArea, geoCentroid, geoGraticule, geoPath } from 'd3-geo';
import { useState } from 'react';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { feature } from 'topojson-client';
import world from 'world-atlas/countries-50m.json';
import { fontFamilies } from '../../src/config/theme';

const PALETTES = {
  light: {
    water: '#C3DAF2',
    land: '#E9ECEF',
    border: '#FFFFFF',
    label: '#667089',
  },
  dark: {
    water: '#081230',
    land: '#1A2238',
    border: '#39446A',
    label: '#8D98BD',
  },
};
const MIN_LABELLED_AREA_PIXELS = 6000;
const GRID_LINE_COUNT = 6;

function buildPolygon(coordinates) {
  return {
    type: 'Polygon',
    coordinates,
    lonRange: extent(coordinates[0], ([lon]) => lon),
    latRange: extent(coordinates[0], ([, lat]) => lat),
  };
}

function buildCountry({ geometry: { type, coordinates }, properties }) {
  const polygons = (type === 'Polygon' ? [coordinates] : coordinates).map(
    buildPolygon,
  );
  const mainland = greatest(polygons, polygon => geoArea(polygon));
  return {
    name: properties.name,
    polygons,
    center: geoCentroid(mainland),
    steradians: geoArea(mainland),
  };
}

function listCountries() {
  return feature(world, world.objects.countries).features.map(buildCountry);
}

function listVisiblePolygons(countries, [[west, south], [east, north]]) {
  return countries
    .flatMap(({ polygons }) => polygons)
    .filter(
      ({ lonRange, latRange }) =>
        lonRange[0] <= east &&
        lonRange[1] >= west &&
        latRange[0] <= north &&
        latRange[1] >= south,
    );
}

/** @param bounds The visible `[[west, south], [east, north]]`. */
export function BaseMap({ projection, bounds, size, creditY, colorScheme }) {
  // Not at import, which would slow down every test that renders the app.
  const [countries] = useState(listCountries);
  const palette = PALETTES[colorScheme];
  const buildPath = geoPath(projection).digits(1);
  const land = {
    type: 'GeometryCollection',
    geometries: listVisiblePolygons(countries, bounds),
  };
  const gridStep = tickStep(bounds[0][0], bounds[1][0], GRID_LINE_COUNT);
  const grid = geoGraticule()
    .extent(bounds)
    .step([gridStep, gridStep / 2]);
  const labelledCountries = countries.filter(
    ({ center: [lon, lat], steradians }) =>
      steradians * projection.scale() ** 2 > MIN_LABELLED_AREA_PIXELS &&
      lon > bounds[0][0] &&
      lon < bounds[1][0] &&
      lat > bounds[0][1] &&
      lat < bounds[1][1],
  );
  const labelProps = { fill: palette.label, fontFamily: fontFamilies.medium };

  return (
    <Svg aria-hidden {...size}>
      <Rect {...size} fill={palette.water} />
      <Path
        d={buildPath(land) ?? ''}
        fill={palette.land}
        stroke={palette.border}
        strokeWidth={1.75}
        strokeLinejoin="round"
      />
      <Path
        d={buildPath(grid()) ?? ''}
        fill="none"
        stroke={palette.border}
        strokeOpacity={0.35}
      />
      {labelledCountries.map(({ name, center }) => {
        const [x, y] = projection(center);
        return (
          <Text
            key={name}
            {...labelProps}
            x={x}
            y={y}
            fontSize={11}
            letterSpacing={1.5}
            textAnchor="middle"
          >
            {name.toUpperCase()}
          </Text>
        );
      })}
      <Text {...labelProps} x={20} y={creditY} fontSize={10}>
        Made with Natural Earth
      </Text>
    </Svg>
  );
}
