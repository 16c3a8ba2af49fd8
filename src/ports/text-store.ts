/** One durable string, stored outside the database. The calls are synchronous. */
export interface TextStore {
  read(): string | null;
  write(text: string): void;
  clear(): void;
}
