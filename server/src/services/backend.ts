import type { ShopChange } from '@quotation/domain/api';
import type AsyncLock from 'async-lock';
import type { EventEmitter } from 'node:events';
import type { Committer } from '../db/sharedCommits';
import type { Storage } from '../db/storage';
import type { Mailer } from './mail';
import type { Passwords } from './secrets';
import type { Throttles } from './throttles';

/** Each is told after its commit. */
export type Announcements = EventEmitter<{
  changed: [shopId: string, change: ShopChange];
  signedOut: [sessionIds: string[]];
}>;

/** What the services work with. */
export interface Backend extends Storage {
  now(): number;
  /** Where people reach this server, with no slash at the end. */
  publicUrl(): string;
  /** Absent when no SMTP server is set. */
  mailer: Mailer | undefined;
  passwords: Passwords;
  throttles: Throttles;
  /** Lets work under one key take turns, within this process. */
  turns: AsyncLock;
  commit: Committer;
  announcements: Announcements;
  /** Runs work that no reply waits for. A failure is logged, and closing the app waits for it. */
  inBackground(what: string, work: () => Promise<void>): void;
}
