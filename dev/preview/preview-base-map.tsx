import { useTheme } from "@/hooks/use-theme";
import type { Size } from "@/utils/crop-geometry";
import { projectCoordinates, type Coordinates, type WorldPoint } from "@/utils/map-geometry";
import type { ReactElement } from "react";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

import germanyJson from "./germany.topo.json";

const MIN_LABEL_ZOOM = 6.5;
// Places a city's name below a marker at its center.
const LABEL_OFFSET = 40;
const MIN_LABEL_DISTANCE = 34;
const CITIES = [
  { name: "Aachen", lat: 50.78, lng: 6.08 },
  { name: "Berlin", lat: 52.52, lng: 13.4 },
  { name: "Bonn", lat: 50.74, lng: 7.1 },
  { name: "Bremen", lat: 53.08, lng: 8.8 },
  { name: "Dortmund", lat: 51.51, lng: 7.47 },
  { name: "Dresden", lat: 51.05, lng: 13.74 },
  { name: "Düsseldorf", lat: 51.22, lng: 6.77 },
  { name: "Erfurt", lat: 50.98, lng: 11.03 },
  { name: "Frankfurt", lat: 50.11, lng: 8.68 },
  { name: "Freiburg", lat: 47.99, lng: 7.85 },
  { name: "Hamburg", lat: 53.55, lng: 9.99 },
  { name: "Hannover", lat: 52.37, lng: 9.74 },
  { name: "Kassel", lat: 51.31, lng: 9.49 },
  { name: "Koblenz", lat: 50.36, lng: 7.59 },
  { name: "Köln", lat: 50.94, lng: 6.96 },
  { name: "Leipzig", lat: 51.34, lng: 12.37 },
  { name: "München", lat: 48.14, lng: 11.58 },
  { name: "Münster", lat: 51.96, lng: 7.63 },
  { name: "Nürnberg", lat: 49.45, lng: 11.08 },
  { name: "Rostock", lat: 54.09, lng: 12.14 },
  { name: "Saarbrücken", lat: 49.23, lng: 7 },
  { name: "Stuttgart", lat: 48.78, lng: 9.18 },
];

/** Returns the outlines of the 16 states at zoom 0. */
function buildStatesPath(): string {
  const topology = germanyJson as unknown as Topology<{ deu: GeometryCollection }>;
  const rings = feature(topology, topology.objects.deu).features.flatMap(({ geometry }) => {
    if (geometry.type === "Polygon") return geometry.coordinates;
    return geometry.type === "MultiPolygon" ? geometry.coordinates.flat() : [];
  });
  return rings
    .map((ring) => ring.map(([lng = 0, lat = 0]) => projectCoordinates({ lat, lng }, 0)))
    .map((points) => `M${points.map(({ x, y }) => `${x},${y}`).join("L")}Z`)
    .join("");
}

const STATES_PATH = buildStatesPath();

type PreviewBaseMapProps = {
  size: Size;
  zoom: number;
  markers: Coordinates[];
  getScreenPosition: (coordinates: Coordinates) => WorldPoint;
};

export function PreviewBaseMap({
  size,
  zoom,
  markers,
  getScreenPosition,
}: PreviewBaseMapProps): ReactElement {
  const { colors, isDark } = useTheme();
  const origin = getScreenPosition({ lat: 0, lng: 0 });
  const markerPositions = markers.map(getScreenPosition);
  const labels = CITIES.map((city) => {
    const { x, y } = getScreenPosition(city);
    return { name: city.name, x, y: y + LABEL_OFFSET };
  }).filter((label) =>
    markerPositions.every(({ x, y }) => Math.hypot(x - label.x, y - label.y) > MIN_LABEL_DISTANCE),
  );

  return (
    <svg aria-hidden {...size} style={{ background: isDark ? "#161A14" : "#E3E7D6" }}>
      <path
        d={STATES_PATH}
        transform={`translate(${origin.x} ${origin.y}) scale(${2 ** zoom})`}
        fill={isDark ? "#2B2218" : "#F7F0DF"}
        stroke={isDark ? "#54432D" : "#D9C8A5"}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
      <g
        fill={colors.textSecondary}
        fontFamily="Roboto, system-ui"
        fontSize={12}
        textAnchor="middle"
      >
        {zoom >= MIN_LABEL_ZOOM &&
          labels.map(({ name, x, y }) => (
            <text key={name} x={x} y={y}>
              {name}
            </text>
          ))}
      </g>
    </svg>
  );
}
