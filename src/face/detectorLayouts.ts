/** One point of a region. With a second index, the midpoint of two points. */
export type PointSelector = readonly [regionName: string, pointIndex: number, secondIndex?: number];

/** Describes where a detector's output holds the keypoints. */
export interface DetectorLayout {
  /** The expected number of points, by region name. */
  readonly pointCounts: Readonly<Record<string, number>>;
  /** Indexed by landmark ID. Each left keypoint precedes its right counterpart. */
  readonly selectors: readonly PointSelector[];
}

/** Apple Vision, landmarks request revision 3 with the 76-point constellation. */
export const VISION_LAYOUT: DetectorLayout = {
  pointCounts: {
    faceContour: 17,
    leftEye: 6,
    rightEye: 6,
    leftEyebrow: 6,
    rightEyebrow: 6,
    nose: 8,
    noseCrest: 6,
    outerLips: 14,
  },
  selectors: [
    ['leftEye', 0], // eyeOuter
    ['rightEye', 0],
    ['leftEye', 3], // eyeInner
    ['rightEye', 3],
    ['leftEye', 4, 5], // eyeLower
    ['rightEye', 4, 5],
    ['leftEyebrow', 0], // browOuter
    ['rightEyebrow', 0],
    ['leftEyebrow', 1], // browMiddle
    ['rightEyebrow', 1],
    ['leftEyebrow', 2], // browInner
    ['rightEyebrow', 2],
    ['noseCrest', 0], // nasion
    ['noseCrest', 3], // noseTip
    ['nose', 4], // subnasale
    ['nose', 2], // ala
    ['nose', 6],
    ['outerLips', 13], // mouthCorner
    ['outerLips', 7],
    ['outerLips', 3], // upperLip
    ['outerLips', 10], // lowerLip
    ['faceContour', 8], // chin
    ['faceContour', 16], // contourEye
    ['faceContour', 0],
    ['faceContour', 14], // contourNose
    ['faceContour', 2],
    ['faceContour', 12], // jawAngle
    ['faceContour', 4],
    ['faceContour', 10], // jawLower
    ['faceContour', 6],
  ],
};

/** ML Kit face detection with CONTOUR_MODE_ALL. */
export const ML_KIT_LAYOUT: DetectorLayout = {
  pointCounts: {
    FACE: 36,
    LEFT_EYE: 16,
    RIGHT_EYE: 16,
    LEFT_EYEBROW_TOP: 5,
    RIGHT_EYEBROW_TOP: 5,
    NOSE_BRIDGE: 2,
    NOSE_BOTTOM: 3,
    UPPER_LIP_TOP: 11,
    LOWER_LIP_BOTTOM: 9,
  },
  selectors: [
    ['LEFT_EYE', 0], // eyeOuter
    ['RIGHT_EYE', 8],
    ['LEFT_EYE', 8], // eyeInner
    ['RIGHT_EYE', 0],
    ['LEFT_EYE', 12], // eyeLower
    ['RIGHT_EYE', 12],
    ['LEFT_EYEBROW_TOP', 0], // browOuter
    ['RIGHT_EYEBROW_TOP', 0],
    ['LEFT_EYEBROW_TOP', 2], // browMiddle
    ['RIGHT_EYEBROW_TOP', 2],
    ['LEFT_EYEBROW_TOP', 4], // browInner
    ['RIGHT_EYEBROW_TOP', 4],
    ['NOSE_BRIDGE', 0], // nasion
    ['NOSE_BRIDGE', 1], // noseTip
    ['NOSE_BOTTOM', 1], // subnasale
    ['NOSE_BOTTOM', 0], // ala
    ['NOSE_BOTTOM', 2],
    ['UPPER_LIP_TOP', 0], // mouthCorner
    ['UPPER_LIP_TOP', 10],
    ['UPPER_LIP_TOP', 5], // upperLip
    ['LOWER_LIP_BOTTOM', 4], // lowerLip
    ['FACE', 18], // chin
    ['FACE', 28, 29], // contourEye
    ['FACE', 7, 8],
    ['FACE', 26], // contourNose
    ['FACE', 10],
    ['FACE', 24], // jawAngle
    ['FACE', 12],
    ['FACE', 21, 22], // jawLower
    ['FACE', 14, 15],
  ],
};
