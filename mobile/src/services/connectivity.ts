export interface Connectivity {
  getIsOnline(): Promise<boolean>;
  /** Returns the function that removes `listener`. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}
