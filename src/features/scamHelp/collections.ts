import { defineCollection, type Collection } from '../../storage/collection';
import { mergeIncidents, mergeLetters } from './merge';
import { callSchema, incidentSchema, letterSchema, scamCaseSchema } from './records';

export const incidentCollection = defineCollection({
  name: 'scamIncidents',
  version: 1,
  schema: incidentSchema,
  mergeConflict: mergeIncidents,
});

export const caseCollection = defineCollection({
  name: 'scamCases',
  version: 1,
  schema: scamCaseSchema,
  isUserAuthored: true,
});

export const callCollection = defineCollection({
  name: 'scamCalls',
  version: 1,
  schema: callSchema,
  isUserAuthored: true,
});

export const letterCollection = defineCollection({
  name: 'scamLetters',
  version: 1,
  schema: letterSchema,
  isUserAuthored: true,
  mergeConflict: mergeLetters,
});

export const scamHelpCollections: Collection[] = [
  incidentCollection,
  caseCollection,
  callCollection,
  letterCollection,
];
