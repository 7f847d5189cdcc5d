import { defineCollection, type Collection } from '../../storage/collection';
import { callSchema, incidentSchema, letterSchema, scamCaseSchema } from './records';

export const incidentCollection = defineCollection({
  name: 'scamIncidents',
  version: 1,
  schema: incidentSchema,
});

export const caseCollection = defineCollection({
  name: 'scamCases',
  version: 1,
  schema: scamCaseSchema,
});

export const callCollection = defineCollection({
  name: 'scamCalls',
  version: 1,
  schema: callSchema,
});

export const letterCollection = defineCollection({
  name: 'scamLetters',
  version: 1,
  schema: letterSchema,
});

export const scamHelpCollections: Collection[] = [
  incidentCollection,
  caseCollection,
  callCollection,
  letterCollection,
];
