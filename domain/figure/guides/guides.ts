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

export interface Slot {
  name: SlotName;
}

const toSlots = (...names: SlotName[]): Slot[] => names.map((name) => ({ name }));

export const GUIDES: Record<GuideId, readonly Slot[]> = {
  person: toSlots(
    'body',
    'skirt',
    'neck',
    'head',
    'arms',
    'eyes',
    'pupils',
    'nose',
    'mouth',
    'hat',
  ),
  bird: toSlots('body', 'legs', 'tail', 'neck', 'head', 'beak', 'eyes', 'pupils', 'crest'),
  fourLegs: toSlots(
    'body',
    'frontLegs',
    'backLegs',
    'neck',
    'head',
    'nose',
    'eyes',
    'antlers',
    'tail',
  ),
  face: toSlots('neck', 'head', 'eyes', 'pupils', 'nose', 'mouth', 'ears', 'hair'),
};
