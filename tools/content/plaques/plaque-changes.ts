import { formatList } from '../problem';
import type { MarkerState, PlaqueRecord, PlaqueState } from './plaque-registry';
import type { ResolvedPlaque, ResolvedPlaques } from './resolve-plaques';

// How the printed plaques and the built package differ from the source.

const FIELD_NAMES: Record<keyof PlaqueState, string> = {
  markerHash: 'marker',
  widthCm: 'width',
  title: 'title',
  date: 'date',
  photoCredit: 'photo credit',
  museum: "museum's name or logo",
};

function listChangedFields({ record: { printed }, state }: ResolvedPlaque): string[] {
  const fields = Object.keys(FIELD_NAMES) as (keyof PlaqueState)[];
  return printed === null || printed === 'unknown'
    ? []
    : fields.filter((field) => printed[field] !== state[field]).map((field) => FIELD_NAMES[field]);
}

function isSameMarker(first: MarkerState | null, second: MarkerState): boolean {
  return first?.markerHash === second.markerHash && first.widthCm === second.widthCm;
}

function isMounted({ printed, isTakenDown }: PlaqueRecord): boolean {
  return printed !== null && !isTakenDown;
}

export function needsPrinting(plaque: ResolvedPlaque): boolean {
  return !isMounted(plaque.record) || listChangedFields(plaque).length > 0;
}

function listObsoleteRecords({ registry, displayedPlaques }: ResolvedPlaques): PlaqueRecord[] {
  const displayedRecords = new Set(displayedPlaques.map(({ record }) => record));
  return registry.plaques.filter((record) => isMounted(record) && !displayedRecords.has(record));
}

/** One line for each kind of change that `plaques` have. */
export function describeChanges(plaques: ResolvedPlaque[]): string[] {
  const idsByHeading = new Map<string, string[]>();
  for (const plaque of plaques.filter(needsPrinting)) {
    const heading = getChangeHeading(plaque);
    idsByHeading.set(heading, [...(idsByHeading.get(heading) ?? []), plaque.sculpture.id]);
  }
  return [...idsByHeading].map(
    ([heading, ids]) => `${heading}: ${formatList(ids, 'conjunction')}.`,
  );
}

function getChangeHeading(plaque: ResolvedPlaque): string {
  const { printed } = plaque.record;
  const fieldNames = listChangedFields(plaque).join(', ');
  if (printed === null) {
    return 'Plaques to print';
  }
  if (printed === 'unknown' || !fieldNames) {
    return 'Plaques to put back up, or to print again';
  }
  return isSameMarker(printed, plaque.state)
    ? `Plaques to reprint, though they still work (new ${fieldNames})`
    : `Plaques to reprint, because they no longer match the app (new ${fieldNames})`;
}

export function describeObsoletePlaques(plaques: ResolvedPlaques): string[] {
  const descriptions = listObsoleteRecords(plaques).map(({ sculptureId, code }) => {
    const idRecord = plaques.registry.ids.sculptures.find(
      ({ packageId }) => packageId === sculptureId,
    );
    return `"${idRecord?.id ?? sculptureId}" (number ${code})`;
  });
  return descriptions.length > 0 ? [`Plaques to take down: ${descriptions.join(', ')}.`] : [];
}

/** What `check` and `build` tell the editor about the plaques on the plinths. */
export function describePlaqueTasks(plaques: ResolvedPlaques): string[] {
  const { displayedPlaques, notices } = plaques;
  if (plaques.registry.plaques.every(({ printed }) => printed === null)) {
    return [...notices, 'No plaque is printed yet. Print them with the command "print".'];
  }
  const lines = [...describeChanges(displayedPlaques), ...describeObsoletePlaques(plaques)];
  const closingLine =
    lines.length > 0
      ? 'The command "print" with --changed makes the PDF and clears this list.'
      : 'The printed plaques match.';
  return [...notices, ...lines, closingLine];
}

/** Warns of `plaques` that an app with the last built package would not recognise. */
export function describeUnbuiltPlaques(plaques: ResolvedPlaque[]): string[] {
  const ids = plaques
    .filter(({ record, state }) => !isSameMarker(record.built, state))
    .map(({ sculpture }) => sculpture.id);
  return ids.length > 0
    ? [
        `The last build does not match ${ids.length === plaques.length ? 'what you printed' : formatList(ids, 'conjunction')}. Build and release the app before you put the new plaques up.`,
      ]
    : [];
}

export function markBuilt({ registry, displayedPlaques }: ResolvedPlaques): PlaqueRecord[] {
  return registry.plaques.map((record) => {
    const state = displayedPlaques.find((plaque) => plaque.record === record)?.state;
    const built = state ? { markerHash: state.markerHash, widthCm: state.widthCm } : null;
    return { ...record, built };
  });
}

export function markPrinted(
  plaques: ResolvedPlaques,
  printedPlaques: ResolvedPlaque[],
  { includesTakeDown }: { includesTakeDown: boolean },
): PlaqueRecord[] {
  const obsoleteRecords = includesTakeDown ? listObsoleteRecords(plaques) : [];
  return plaques.registry.plaques.map((record) => {
    const state = printedPlaques.find((plaque) => plaque.record === record)?.state;
    return state
      ? { ...record, printed: state, isTakenDown: false }
      : { ...record, isTakenDown: record.isTakenDown || obsoleteRecords.includes(record) };
  });
}
