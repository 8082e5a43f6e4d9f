/** The web has no vault: its token is an HttpOnly cookie, which scripts can't touch. */
export async function readToken(): Promise<null> {
  return null;
}

export async function writeToken(): Promise<void> {}
