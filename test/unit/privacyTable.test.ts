import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { PRIVACY_SECTIONS } from '../../src/content/settings/privacy';

/** Called by load balancers, the stores and a web browser, never by the app. */
const NON_APP_TAGS = ['operations', 'stores', 'addressOwner'];

test('every API operation that the app can call has a row in the Privacy table', () => {
  const { paths } = parse(readFileSync('server/api/openapi.yaml', 'utf8'));
  const appOperationIds = Object.values(paths)
    .flatMap((pathItem) => Object.values(pathItem))
    .filter(({ operationId, tags }) => operationId && !NON_APP_TAGS.includes(tags[0]))
    .map(({ operationId }) => operationId);
  const listedOperationIds = PRIVACY_SECTIONS.flatMap(({ rows }) => rows).flatMap(
    ({ operationIds }) => operationIds,
  );

  expect(new Set(listedOperationIds)).toEqual(new Set(appOperationIds));
});
