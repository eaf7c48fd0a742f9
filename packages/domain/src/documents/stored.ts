export const SCHEMA_VERSION = 1;

/** A document as Firestore holds it. The other types in this directory omit `schemaVersion`. */
export type Stored<TDocument> = TDocument & { schemaVersion: number };

export function addSchemaVersion<TDocument extends object>(document: TDocument): Stored<TDocument> {
  return { ...document, schemaVersion: SCHEMA_VERSION };
}
