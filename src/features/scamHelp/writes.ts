import type { DeadlineRuleId } from '../../content/scamHelp/deadlineRules';
import type { CalendarDate } from '../../format/calendarDate';
import { deleteRecord, putRecord, type Change } from '../../storage/changes';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import { createRecordId } from '../../storage/recordId';
import { draftCollection } from '../../storage/useDraftForm';
import {
  callCollection,
  caseCollection,
  incidentCollection,
  letterCollection,
} from './collections';
import type { DetailField } from './detailsForm';
import { inferSituations } from './guide';
import {
  createIncident,
  createScamCase,
  type BankReply,
  type CaseBasics,
  type Incident,
  type Letter,
  type ScamCase,
} from './records';
import { sortByKey } from './sortByKey';

/** Drafts of one case share a prefix, so that deleting the case deletes them too. */
export function buildDraftId(caseId: string, formName: string): string {
  return `scamHelp:${caseId}:${formName}`;
}

function listDrafts(database: LocalDatabase, caseId: string) {
  return database
    .getAll(draftCollection)
    .filter(({ id }) => id.startsWith(buildDraftId(caseId, '')));
}

function countCases(database: LocalDatabase, incidentId: string): number {
  return database.getAll(caseCollection).filter((scamCase) => scamCase.incidentId === incidentId)
    .length;
}

function listIncidentDeletions(incidentId: string): Change[] {
  return [
    deleteRecord(draftCollection, buildDraftId(incidentId, 'incident')),
    deleteRecord(incidentCollection, incidentId),
  ];
}

export function updateIncident(
  database: LocalDatabase,
  incident: Incident,
  changes: Partial<Incident>,
): Promise<void> {
  return database.update(incidentCollection, incident.id, (current = incident) => ({
    ...current,
    ...changes,
  }));
}

export function setStepCompleted(
  database: LocalDatabase,
  incident: Incident,
  stepId: string,
  isCompleted: boolean,
): Promise<void> {
  return database.update(incidentCollection, incident.id, (current = incident) => {
    const otherIds = current.completedStepIds.filter((id) => id !== stepId);
    return { ...current, completedStepIds: isCompleted ? [...otherIds, stepId] : otherIds };
  });
}

/** Starts the guide afresh. `previous` is kept only if a case refers to it. */
export function startIncident(
  database: LocalDatabase,
  previous: Incident,
  now: Date,
): Promise<void> {
  return database.write([
    putRecord(incidentCollection, createIncident(createRecordId(), now)),
    ...(countCases(database, previous.id) > 0 ? [] : listIncidentDeletions(previous.id)),
  ]);
}

/**
 * Stores a case for `guideIncident`, or for a new incident if that one has a case already.
 * The case starts with the writer's details from an earlier case, as the writer is always the user.
 */
export function addCase(
  database: LocalDatabase,
  basics: CaseBasics & { id: string },
  guideIncident: Incident,
  now: Date,
): Promise<void> {
  const incident =
    countCases(database, guideIncident.id) > 0
      ? createIncident(createRecordId(), now)
      : guideIncident;
  const situations =
    incident.situations.length > 0 ? incident.situations : inferSituations(basics.method);
  const scamCase = createScamCase({ ...basics, incidentId: incident.id });
  const { writerName, writerAddress, writerContact } =
    database.getAll(caseCollection).find((other) => other.writerName !== '') ?? scamCase;
  return database.write([
    putRecord(incidentCollection, { ...incident, situations }),
    putRecord(caseCollection, { ...scamCase, writerName, writerAddress, writerContact }),
  ]);
}

function changeCase(
  database: LocalDatabase,
  caseId: string,
  getChanges: (current: ScamCase) => Partial<ScamCase>,
): Promise<void> {
  return database.update(caseCollection, caseId, (current) => {
    if (!current) {
      throw new Error(`caseId "${caseId}" does not match a stored case`);
    }
    return { ...current, ...getChanges(current) };
  });
}

export function updateCase(
  database: LocalDatabase,
  caseId: string,
  changes: Partial<ScamCase>,
): Promise<void> {
  return changeCase(database, caseId, () => changes);
}

/**
 * Saves one section of the details. Sections share fields, so a changed field is removed from the
 * case's other drafts, where its old value would otherwise be saved over the new one.
 */
export function saveDetails(
  database: LocalDatabase,
  scamCase: ScamCase,
  details: Partial<Pick<ScamCase, DetailField>>,
): Promise<void> {
  const changedFields: string[] = (Object.keys(details) as DetailField[]).filter(
    (field) => details[field] !== scamCase[field],
  );
  const draftChanges = listDrafts(database, scamCase.id).map(({ id, values }) =>
    putRecord(draftCollection, {
      id,
      values: Object.fromEntries(
        Object.entries(values).filter(([field]) => !changedFields.includes(field)),
      ),
    }),
  );
  return database.write([putRecord(caseCollection, { ...scamCase, ...details }), ...draftChanges]);
}

export function deleteCase(database: LocalDatabase, { id, incidentId }: ScamCase): Promise<void> {
  const deleteChildren = (collection: typeof callCollection | typeof letterCollection) =>
    database
      .getAll<{ id: string; caseId: string }>(collection)
      .filter(({ caseId }) => caseId === id)
      .map((record) => deleteRecord(collection, record.id));
  // Restoring a backup can leave two versions of a case with one incident.
  const isIncidentShared = countCases(database, incidentId) > 1;

  return database.write([
    ...deleteChildren(callCollection),
    ...deleteChildren(letterCollection),
    ...listDrafts(database, id).map((draft) => deleteRecord(draftCollection, draft.id)),
    ...(isIncidentShared ? [] : listIncidentDeletions(incidentId)),
    deleteRecord(caseCollection, id),
  ]);
}

export function saveReply(
  database: LocalDatabase,
  caseId: string,
  reply: BankReply,
): Promise<void> {
  return changeCase(database, caseId, ({ replies }) => {
    const nextReplies = replies.some(({ id }) => id === reply.id)
      ? replies.map((other) => (other.id === reply.id ? reply : other))
      : [...replies, reply];
    return { replies: sortByKey(nextReplies, ({ repliedOn }) => repliedOn) };
  });
}

export function deleteReply(
  database: LocalDatabase,
  caseId: string,
  replyId: string,
): Promise<void> {
  return changeCase(database, caseId, ({ replies }) => ({
    replies: replies.filter(({ id }) => id !== replyId),
  }));
}

/** A null `dueOn` resets the deadline to the date that its rule gives. */
export function setDeadlineOverride(
  database: LocalDatabase,
  caseId: string,
  ruleId: DeadlineRuleId,
  dueOn: CalendarDate | null,
): Promise<void> {
  return changeCase(database, caseId, ({ deadlineOverrides }) => {
    const { [ruleId]: _previous, ...otherOverrides } = deadlineOverrides;
    return { deadlineOverrides: dueOn ? { ...otherOverrides, [ruleId]: dueOn } : otherOverrides };
  });
}

export function deleteLetter(database: LocalDatabase, { id, caseId, kind }: Letter): Promise<void> {
  return database.write([
    deleteRecord(letterCollection, id),
    deleteRecord(draftCollection, buildDraftId(caseId, kind)),
  ]);
}
