import type { FastifyInstance } from 'fastify';
import type { Backend } from '../services/backend';
import { sweep } from '../services/sweep';

const HOUR_MS = 3_600_000;

/** Sweeps when the server starts to listen, then hourly. */
export function sweepRegularly(app: FastifyInstance, backend: Backend): void {
  const sweepNow = (): void => backend.inBackground('sweep', () => sweep(backend));
  let timer: NodeJS.Timeout | undefined;
  app.addHook('onListen', async () => {
    timer = setInterval(sweepNow, HOUR_MS).unref();
    sweepNow();
  });
  app.addHook('preClose', async () => clearInterval(timer));
}
