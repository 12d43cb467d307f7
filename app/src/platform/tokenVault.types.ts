/** Holds one short text: the token, and whose it is. */
export interface TokenVault {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}
