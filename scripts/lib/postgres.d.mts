export function findPostgres(): string | undefined;
export function startPostgres(options?: { fsync?: boolean }): Promise<{ url: string; stop(): void }>;
export function freePort(): Promise<number>;
