// A restore uses these when both phones changed a record that cannot be kept twice.
import { getEarliestDate } from './calendar';
import type { Incident, Letter } from './records';

const VERSION_SEPARATOR = '\n\n- - - - - - - - - -\n\n';

export function mergeIncidents(newer: Incident, older: Incident): Incident {
  return {
    ...newer,
    completedStepIds: [...new Set([...newer.completedStepIds, ...older.completedStepIds])],
  };
}

/** Keeps both sets of edits, and the earlier dates, which give the earlier deadlines. */
export function mergeLetters(newer: Letter, older: Letter): Letter {
  const editedBodies = new Set(
    [newer.editedBody, older.editedBody].filter((body) => body !== null),
  );
  return {
    ...(older.sentOn && !newer.sentOn ? older : newer),
    editedBody: editedBodies.size > 0 ? [...editedBodies].join(VERSION_SEPARATOR) : null,
    firstExportedOn: getEarliestDate([newer.firstExportedOn, older.firstExportedOn]),
    sentOn: getEarliestDate([newer.sentOn, older.sentOn]),
  };
}
