import { getCurvePoint, getPolylineLength, sampleCurve, truncateCurve } from './curve';
import type { OverlayAnchors } from './overlayAnchors';
import type { Point } from './point';
import { clampFraction, getPressure, getStrokeMarkerOpacity, getStrokeTravel } from './repTiming';
import { formatArrowhead, formatCircle, formatDot, formatPolyline } from './svgPath';

const SIZES_MM = {
  line: 2.3,
  outline: 4,
  band: 9,
  guideDot: 1.3,
  guideDotInterval: 3.8,
  startDot: 4.4,
  strokeArrowhead: 6.5,
  circleArrowhead: 5,
  strokeMarker: 9.5,
  circleMarker: 6.5,
  pressDot: 6,
  pressRing: 1,
  pressRadius: 7,
  releaseRadius: 12,
};

/** Keeps lines legible on a thumbnail. */
const MIN_PIXELS_PER_MM = 0.7;

/** The props of one SVG path, which holds the shapes of both sides. */
export interface OverlayLayer {
  readonly d: string;
  readonly strokeWidth: number;
  readonly strokeOpacity: number;
}

/** Layers that change only when the face moves, in drawing order. */
export const SHAPE_LAYER_NAMES = ['band', 'outline', 'guideDots', 'arrowhead', 'startDot'] as const;

/** Layers that also change with the rep's progress, in drawing order. */
export const MOTION_LAYER_NAMES = [
  'trailOutline',
  'trail',
  'halo',
  'marker',
  'markerCore',
] as const;

export type LayerName = (typeof SHAPE_LAYER_NAMES | typeof MOTION_LAYER_NAMES)[number];
export type OverlayLayers = Partial<Record<LayerName, OverlayLayer>>;

/** Samples the curves of `anchors`, for both getShapeLayers and getMotionLayers. */
export function sampleAnchors(anchors: OverlayAnchors): OverlayAnchors {
  'worklet';
  const { motionType, pointsPerSide, pixelsPerMm } = anchors;
  return {
    motionType,
    pointsPerSide: motionType === 'press' ? pointsPerSide : pointsPerSide.map(sampleCurve),
    pixelsPerMm: Math.max(pixelsPerMm, MIN_PIXELS_PER_MM),
  };
}

function createLayer(
  shapes: readonly string[],
  strokeWidth: number,
  strokeOpacity = 1,
): OverlayLayer {
  'worklet';
  return { d: shapes.join(''), strokeWidth, strokeOpacity };
}

function formatGuideDots(curve: readonly Point[], pixelsPerMm: number): string {
  'worklet';
  const length = getPolylineLength(curve);
  let dots = '';
  for (let distance = 0; distance < length; distance += SIZES_MM.guideDotInterval * pixelsPerMm) {
    dots += formatDot(getCurvePoint(curve, distance / length));
  }
  return dots;
}

function formatCurveArrowhead(curve: readonly Point[], length: number): string {
  'worklet';
  const tail = getCurvePoint(curve, clampFraction(1 - length / getPolylineLength(curve)));
  return formatArrowhead(tail, getCurvePoint(curve, 1), length);
}

export function getShapeLayers(sampledAnchors: OverlayAnchors): OverlayLayers {
  'worklet';
  const { motionType, pointsPerSide, pixelsPerMm } = sampledAnchors;
  if (motionType === 'press') {
    const dots = pointsPerSide.flat().map(formatDot);
    return {
      band: createLayer(dots, 2 * SIZES_MM.pressRadius * pixelsPerMm, 0.3),
      startDot: createLayer(dots, SIZES_MM.pressDot * pixelsPerMm),
    };
  }

  const lines = pointsPerSide.map(formatPolyline);
  const guideDots = pointsPerSide.map((curve) => formatGuideDots(curve, pixelsPerMm));
  const arrowheadLength = SIZES_MM[`${motionType}Arrowhead`] * pixelsPerMm;
  const arrowheads = pointsPerSide.map((curve) => formatCurveArrowhead(curve, arrowheadLength));
  const startDots = pointsPerSide.map((curve) => formatDot(getCurvePoint(curve, 0)));
  return {
    band: createLayer(lines, SIZES_MM.band * pixelsPerMm, 0.18),
    outline: createLayer([...lines, ...arrowheads], SIZES_MM.outline * pixelsPerMm, 0.55),
    guideDots: createLayer(guideDots, SIZES_MM.guideDot * pixelsPerMm),
    arrowhead: createLayer(arrowheads, SIZES_MM.line * pixelsPerMm),
    startDot:
      motionType === 'stroke' ? createLayer(startDots, SIZES_MM.startDot * pixelsPerMm) : undefined,
  };
}

function getPressRingLayers(
  { pointsPerSide, pixelsPerMm }: OverlayAnchors,
  pressure: number,
): OverlayLayers {
  'worklet';
  const { pressRadius, releaseRadius, pressRing } = SIZES_MM;
  const radius = (releaseRadius + (pressRadius - releaseRadius) * pressure) * pixelsPerMm;
  const rings = pointsPerSide.flat().map((center) => formatCircle(center, radius));
  const opacity = 0.5 + 0.5 * pressure;
  return {
    trailOutline: createLayer(rings, 2.4 * pressRing * pixelsPerMm, 0.5 * opacity),
    trail: createLayer(rings, pressRing * pixelsPerMm, opacity),
  };
}

function getMarkerLayers(
  { motionType, pointsPerSide, pixelsPerMm }: OverlayAnchors,
  travel: number,
  opacity: number,
): OverlayLayers {
  'worklet';
  const trails = pointsPerSide.map((curve) => formatPolyline(truncateCurve(curve, travel)));
  const markers = pointsPerSide.map((curve) => formatDot(getCurvePoint(curve, travel)));
  const diameter =
    (motionType === 'circle' ? SIZES_MM.circleMarker : SIZES_MM.strokeMarker) * pixelsPerMm;
  return {
    trail: createLayer(trails, SIZES_MM.line * pixelsPerMm, opacity),
    halo: createLayer(markers, 1.9 * diameter, 0.25 * opacity),
    marker: createLayer(markers, diameter, opacity),
    markerCore: createLayer(markers, 0.7 * diameter, opacity),
  };
}

/** `repProgress` runs from 0 to 1 over one rep. */
export function getMotionLayers(
  sampledAnchors: OverlayAnchors,
  repProgress: number,
): OverlayLayers {
  'worklet';
  switch (sampledAnchors.motionType) {
    case 'press':
      return getPressRingLayers(sampledAnchors, getPressure(repProgress));
    case 'circle':
      return getMarkerLayers(sampledAnchors, clampFraction(repProgress), 1);
    case 'stroke':
      return getMarkerLayers(
        sampledAnchors,
        getStrokeTravel(repProgress),
        getStrokeMarkerOpacity(repProgress),
      );
  }
}

/** Returns the layers of a still picture: the whole trail and no marker. */
export function getStillLayers(anchors: OverlayAnchors): OverlayLayers {
  const sampledAnchors = sampleAnchors(anchors);
  const { trailOutline, trail } =
    anchors.motionType === 'press'
      ? getPressRingLayers(sampledAnchors, 1)
      : getMarkerLayers(sampledAnchors, 1, 1);
  return { ...getShapeLayers(sampledAnchors), guideDots: undefined, trailOutline, trail };
}
