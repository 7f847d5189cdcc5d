import type { components } from './schema.gen';

/** The OpenAPI schemas by name, such as `Schemas['Overview']`. */
export type Schemas = components['schemas'];
