import type { components } from './schema';

/** The server's request and response bodies by name, such as `Schemas['ErrorResponse']`. */
export type Schemas = components['schemas'];
