export type FieldValue = string | number | boolean | null;

export type QueryFilter =
  | { field: string; operator: '==' | '<' | '<=' | '>' | '>='; value: FieldValue }
  | { field: string; operator: 'in'; value: readonly FieldValue[] };

export interface QueryOrder {
  field: string;
  direction: 'asc' | 'desc';
}

/** A list query as plain data, so that tests can check it against the indexes and the rules. */
export interface DocumentQuery {
  collection: string;
  filters?: readonly QueryFilter[];
  orderBy?: readonly QueryOrder[];
  limit?: number;
  /** The `orderBy` field values of the last document of the previous page. */
  startAfter?: readonly FieldValue[];
}

/** A field value that the server replaces with the time of the write. */
export const SERVER_TIMESTAMP = Symbol('SERVER_TIMESTAMP');

export type WritableFields = Record<string, FieldValue | typeof SERVER_TIMESTAMP>;

/** Timestamps are read as epoch milliseconds. Every method rejects with a `DatabaseError`. */
export interface Database {
  /** Resolves to null when the document does not exist. */
  getDocument<TDocument>(path: string): Promise<TDocument | null>;
  queryDocuments<TDocument>(query: DocumentQuery): Promise<TDocument[]>;
  setDocument(path: string, fields: WritableFields): Promise<void>;
  updateDocument(path: string, fields: WritableFields): Promise<void>;
  deleteDocument(path: string): Promise<void>;
}

export type DatabaseErrorCode =
  'permissionDenied' | 'notFound' | 'timeout' | 'unavailable' | 'unsupportedSchema';

export class DatabaseError extends Error {
  override readonly name = 'DatabaseError';
  readonly code: DatabaseErrorCode;

  constructor(code: DatabaseErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
