export const STABLE_TRACKING_MS = 500;
/** The longest gap, such as a few dropped frames, that does not restart `STABLE_TRACKING_MS`. */
export const DROPOUT_TOLERANCE_MS = 200;
/** How long a stable marker stays recognised after its loss, because people walk past. */
export const MARKER_RETENTION_MS = 3000;

export interface MarkerTrack {
  sculptureId: string;
  trackedSince: number;
  isStable: boolean;
  /** Null while the marker is visible. */
  lostAt: number | null;
}

export interface MarkerTracks {
  /** The recognised marker. */
  current: MarkerTrack | null;
  /** Replaces `current` once it is stable itself, so neither a glimpse nor a tremor does. */
  candidate: MarkerTrack | null;
}

export const NO_MARKER_TRACKS: MarkerTracks = { current: null, candidate: null };

/** `visibleIds` are the sculpture ids of the visible markers, the best aimed first. */
export function updateMarkerTracks(
  tracks: MarkerTracks,
  visibleIds: readonly string[],
  now: number,
): MarkerTracks {
  const [aimedId] = visibleIds;
  const current = updateTrack(tracks.current, visibleIds, now);
  let candidate = updateTrack(tracks.candidate, visibleIds, now);

  const isCandidateOutranked = candidate?.lostAt === null && candidate.sculptureId !== aimedId;
  if (isCandidateOutranked) {
    candidate = null;
  }
  if (!candidate && aimedId !== undefined && aimedId !== current?.sculptureId) {
    candidate = { sculptureId: aimedId, trackedSince: now, isStable: false, lostAt: null };
  }
  return !current || candidate?.isStable
    ? { current: candidate, candidate: null }
    : { current, candidate };
}

/** Restarts the retention of a lost marker, for time in which the session could see nothing. */
export function restartRetention(tracks: MarkerTracks, now: number): MarkerTracks {
  const { current } = tracks;
  return current?.isStable && current.lostAt !== null
    ? { ...tracks, current: { ...current, lostAt: now } }
    : tracks;
}

/** Returns when `track` becomes stable or ends, or Infinity. */
export function getTrackDeadline(track: MarkerTrack | null): number {
  if (!track) {
    return Infinity;
  }
  if (track.lostAt !== null) {
    return track.lostAt + (track.isStable ? MARKER_RETENTION_MS : DROPOUT_TOLERANCE_MS);
  }
  return track.isStable ? Infinity : track.trackedSince + STABLE_TRACKING_MS;
}

function updateTrack(
  track: MarkerTrack | null,
  visibleIds: readonly string[],
  now: number,
): MarkerTrack | null {
  if (!track || (track.lostAt !== null && now >= getTrackDeadline(track))) {
    return null;
  }
  return {
    ...track,
    isStable: track.isStable || (track.lostAt === null && now >= getTrackDeadline(track)),
    lostAt: visibleIds.includes(track.sculptureId) ? null : (track.lostAt ?? now),
  };
}
