/** The outside world, as an entry point hands it in. An area adds the parts that only it uses. */
export interface AppParts {
  /** The server's address; empty where the server serves the app itself. */
  apiUrl: string;
}

let parts: AppParts;

export function handInParts(given: AppParts): void {
  parts = given;
}

export function appParts(): AppParts {
  return parts;
}
