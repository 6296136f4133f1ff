import {
  countMatchedCells,
  DESCRIPTOR_WORD_COUNT,
  findHomographyInliers,
  matchFeatures,
  type FeatureMatch,
  type Features,
} from './features';
import { ANALYSIS_CELL_SIDE_PX, type MarkerAnalysis } from './marker-analysis';

export interface AnalyzedMarker {
  sculptureId: string;
  analysis: MarkerAnalysis;
}

export interface ConfusablePair {
  firstSculptureId: string;
  secondSculptureId: string;
  sharedCellCount: number;
  /** The features that both markers show in the same arrangement. */
  sharedFeatures: FeatureMatch[];
}

const MIN_SHARED_CELL_COUNT = 15;
const CANDIDATE_COUNT = 3;

/** Hashes each word with its position. Near-identical descriptors share at least one word. */
function hashDescriptors(descriptors: number[]): Set<number> {
  return new Set(
    descriptors.map(
      (word, index) => word * DESCRIPTOR_WORD_COUNT + (index % DESCRIPTOR_WORD_COUNT),
    ),
  );
}

/** Pairs each marker with the `CANDIDATE_COUNT` others that share the most hashes with it. */
function findCandidatePairs(hashSets: Set<number>[]): [number, number][] {
  const markerIndicesByHash = new Map<number, number[]>();
  const voteCounts = hashSets.map(() => new Uint16Array(hashSets.length));
  hashSets.forEach((hashes, markerIndex) => {
    for (const hash of hashes) {
      const earlierIndices = markerIndicesByHash.get(hash) ?? [];
      for (const earlierIndex of earlierIndices) {
        voteCounts[markerIndex][earlierIndex] += 1;
        voteCounts[earlierIndex][markerIndex] += 1;
      }
      markerIndicesByHash.set(hash, [...earlierIndices, markerIndex]);
    }
  });

  const candidateIndices = voteCounts.map((votes) =>
    [...votes.keys()].sort((a, b) => votes[b] - votes[a]).slice(0, CANDIDATE_COUNT),
  );
  const pairs: [number, number][] = [];
  for (let first = 0; first < hashSets.length; first += 1) {
    for (let second = first + 1; second < hashSets.length; second += 1) {
      if (candidateIndices[first].includes(second) || candidateIndices[second].includes(first)) {
        pairs.push([first, second]);
      }
    }
  }
  return pairs;
}

/** Finds markers that a camera could mistake for each other. Pairs keep the order of `markers`. */
export async function findConfusablePairs(markers: AnalyzedMarker[]): Promise<ConfusablePair[]> {
  const features = markers.map(({ analysis }): Features => ({
    points: analysis.featurePoints,
    descriptors: Int32Array.from(analysis.featureDescriptors),
  }));
  const hashSets = markers.map(({ analysis }) => hashDescriptors(analysis.featureDescriptors));

  const confusablePairs: ConfusablePair[] = [];
  for (const [firstIndex, secondIndex] of findCandidatePairs(hashSets)) {
    const matches = await matchFeatures(features[firstIndex], features[secondIndex]);
    const sharedFeatures = await findHomographyInliers(matches);
    const sharedCellCount = countMatchedCells(sharedFeatures, ANALYSIS_CELL_SIDE_PX);
    if (sharedCellCount >= MIN_SHARED_CELL_COUNT) {
      confusablePairs.push({
        firstSculptureId: markers[firstIndex].sculptureId,
        secondSculptureId: markers[secondIndex].sculptureId,
        sharedCellCount,
        sharedFeatures,
      });
    }
  }
  return confusablePairs;
}
