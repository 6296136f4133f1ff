import type { Vector3Tuple } from 'three';

export const GUIDE_IDS = ['person', 'bird', 'fourLegs', 'face'] as const;

export type GuideId = (typeof GUIDE_IDS)[number];

export type SlotName =
  | 'body'
  | 'skirt'
  | 'legs'
  | 'frontLegs'
  | 'backLegs'
  | 'arms'
  | 'tail'
  | 'neck'
  | 'head'
  | 'eyes'
  | 'pupils'
  | 'nose'
  | 'beak'
  | 'mouth'
  | 'ears'
  | 'hair'
  | 'hat'
  | 'crest'
  | 'antlers';

/** Directions are in figure space, where +Z faces the visitor. They need not have unit length. */
export interface Slot {
  name: SlotName;
  /** Width, length and depth of an ideal object, in centimetres. */
  sizeCm: Vector3Tuple;
  /** The slot that carries this one. While that is empty, this one stands on the plinth. */
  parent?: SlotName;
  /** The side of the parent that holds the joint. The default is its top. */
  side?: Vector3Tuple;
  /** The joint's offset from the middle of that side, in fractions of the parent's half size. */
  offset?: Vector3Tuple;
  /** Where the part points. The default is `side`. */
  direction?: Vector3Tuple;
  /** Makes the slot a pair, mirrored along this direction. */
  pairAxis?: Vector3Tuple;
}

const RIGHT: Vector3Tuple = [1, 0, 0];
const UP: Vector3Tuple = [0, 1, 0];
const DOWN: Vector3Tuple = [0, -1, 0];
const FRONT: Vector3Tuple = [0, 0, 1];

// A table reads better with one slot on each line.
// prettier-ignore
export const GUIDES: Record<GuideId, readonly Slot[]> = {
  person: [
    { name: 'skirt', sizeCm: [16, 15, 16], parent: 'body', side: DOWN },
    { name: 'body', sizeCm: [15, 10, 10] },
    { name: 'neck', sizeCm: [3.4, 9, 3.4], parent: 'body' },
    { name: 'head', sizeCm: [16, 16, 1.6], parent: 'neck' },
    { name: 'arms', sizeCm: [5, 19, 2], parent: 'body', side: [1, 0.25, 0], direction: [1, 0.9, 0], pairAxis: RIGHT },
    { name: 'eyes', sizeCm: [4.6, 4.6, 1.15], parent: 'head', side: FRONT, offset: [0.33, 0.2, 0], pairAxis: RIGHT },
    { name: 'pupils', sizeCm: [2.3, 2.3, 2.3], parent: 'eyes', side: FRONT, pairAxis: RIGHT },
    { name: 'nose', sizeCm: [2.3, 3.7, 2.3], parent: 'head', side: FRONT, offset: [0, -0.12, 0], direction: UP },
    { name: 'mouth', sizeCm: [4.4, 3.5, 0.95], parent: 'head', side: FRONT, offset: [0, -0.5, 0] },
    { name: 'hat', sizeCm: [13, 10.3, 2.8], parent: 'head' },
  ],
  bird: [
    { name: 'legs', sizeCm: [10, 17, 2.2], parent: 'body', side: DOWN },
    { name: 'body', sizeCm: [19, 12.5, 12.4] },
    { name: 'tail', sizeCm: [16, 14.6, 2.6], parent: 'body', side: [-1, 0.25, 0], direction: [-1, 0.65, 0] },
    { name: 'neck', sizeCm: [5.3, 14, 5.3], parent: 'body', side: [0.9, 1, 0], direction: [0.12, 1, 0] },
    { name: 'head', sizeCm: [9, 9, 9], parent: 'neck' },
    { name: 'beak', sizeCm: [5.2, 8.5, 5.2], parent: 'head', side: [1, -0.1, 0] },
    { name: 'eyes', sizeCm: [4, 4, 1], parent: 'head', side: FRONT, offset: [0.1, 0.2, 0], pairAxis: FRONT },
    { name: 'pupils', sizeCm: [2.2, 2.2, 2.2], parent: 'eyes', side: FRONT, pairAxis: FRONT },
    { name: 'crest', sizeCm: [7.5, 6, 1.6], parent: 'head', side: [-0.2, 1, 0] },
  ],
  fourLegs: [
    { name: 'frontLegs', sizeCm: [5.3, 14, 5.3], parent: 'body', side: DOWN, offset: [0.55, 0, 0.5], pairAxis: FRONT },
    { name: 'backLegs', sizeCm: [5.3, 14, 5.3], parent: 'body', side: DOWN, offset: [-0.55, 0, 0.5], pairAxis: FRONT },
    { name: 'body', sizeCm: [21, 13.8, 13.7] },
    { name: 'neck', sizeCm: [7.4, 12, 7.4], parent: 'body', side: [1.1, 1, 0], direction: [0.3, 1, 0] },
    { name: 'head', sizeCm: [11, 7.2, 7.2], parent: 'neck', direction: [0.15, 1, 0] },
    { name: 'nose', sizeCm: [3, 3, 3], parent: 'head', side: [1, -0.1, 0] },
    { name: 'eyes', sizeCm: [3, 3, 0.75], parent: 'head', side: FRONT, offset: [0.15, 0.25, 0], pairAxis: FRONT },
    { name: 'antlers', sizeCm: [7.8, 13, 1.7], parent: 'head', offset: [0.25, 0, 0], direction: [0.3, 1, 0], pairAxis: RIGHT },
    { name: 'tail', sizeCm: [2.6, 10, 1], parent: 'body', side: [-1, 0.35, 0], direction: [-1, 1, 0] },
  ],
  face: [
    { name: 'neck', sizeCm: [9.8, 16, 9.8] },
    { name: 'head', sizeCm: [24, 24, 2.4], parent: 'neck' },
    { name: 'eyes', sizeCm: [6.6, 6.6, 1.65], parent: 'head', side: FRONT, offset: [0.33, 0.2, 0], pairAxis: RIGHT },
    { name: 'pupils', sizeCm: [3.2, 3.2, 3.2], parent: 'eyes', side: FRONT, pairAxis: RIGHT },
    { name: 'nose', sizeCm: [3.2, 5.2, 3.2], parent: 'head', side: FRONT, offset: [0, -0.1, 0], direction: UP },
    { name: 'mouth', sizeCm: [6.6, 5.2, 1.4], parent: 'head', side: FRONT, offset: [0, -0.48, 0] },
    { name: 'ears', sizeCm: [7, 7, 3.7], parent: 'head', side: RIGHT, direction: [0.3, 1, 0], pairAxis: RIGHT },
    { name: 'hair', sizeCm: [14, 12.8, 2.3], parent: 'head' },
  ],
};
