import { DummyDriver, type CompiledQuery, type DatabaseConnection, type QueryResult } from 'kysely';
import { once } from 'node:events';
import { MessageChannel, Worker } from 'node:worker_threads';

type Answer<R> = { rows: R[] } | { failure: { code?: string; message: string } };

/** Runs single SELECTs on an SQLite file from a worker thread, which starts with the first of them. */
export class ReaderDriver extends DummyDriver {
  readonly #file: string;
  #thread: Promise<Worker> | undefined;

  constructor(file: string) {
    super();
    this.#file = file;
  }

  async #start(): Promise<Worker> {
    const thread = new Worker(new URL('readerThread.js', import.meta.url), {
      workerData: this.#file,
      execArgv: [],
      resourceLimits: { maxYoungGenerationSizeMb: 2 },
    });
    thread.on('error', () => (this.#thread = undefined));
    await once(thread, 'message');
    return thread;
  }

  async #run<R>({ sql, parameters }: CompiledQuery): Promise<QueryResult<R>> {
    const thread = await (this.#thread ??= this.#start());
    const { port1: mine, port2: port } = new MessageChannel();
    thread.postMessage({ sql, parameters, port }, [port]);
    const answer = await new Promise<Answer<R>>((resolve) => {
      mine.once('message', resolve).once('close', () => resolve({ failure: { message: 'The reader thread stopped' } }));
    });
    if ('failure' in answer) throw Object.assign(new Error(answer.failure.message), answer.failure);
    return answer;
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return Object.assign(await super.acquireConnection(), { executeQuery: this.#run.bind(this) });
  }

  override async destroy(): Promise<void> {
    await (await this.#thread)?.terminate();
  }
}
