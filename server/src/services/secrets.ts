import { hash as argon2, verify } from '@node-rs/argon2';
import { hash, randomBytes } from 'node:crypto';

export interface PasswordCost {
  memoryCost: number;
  timeCost: number;
}

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long with no stored hash, so that the time tells nothing about which addresses exist. */
  matches(stored: string | undefined, password: string): Promise<boolean>;
}

const ARGON2ID_COST: PasswordCost = { memoryCost: 19 * 1024, timeCost: 2 };

export function passwordsAt(cost: PasswordCost = ARGON2ID_COST): Passwords {
  // Keyboards differ in how they compose accented letters.
  const hashed = (password: string): Promise<string> => argon2(password.normalize('NFKC'), cost);
  return {
    hash: hashed,
    matches: (stored, password) => (stored ? verify(stored, password.normalize('NFKC')) : hashed(password).then(() => false)),
  };
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function digest(data: string | Buffer): string {
  return hash('sha256', data, 'base64url');
}
