/** Opens the share sheet. Dismissing it is no failure. Null where there is no share sheet. */
export type ShareText = ((text: string) => Promise<unknown>) | null;
