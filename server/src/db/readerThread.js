// Plain JavaScript, because Node starts a worker from the file as it is.
import Sqlite from 'better-sqlite3';
import { parentPort, workerData } from 'node:worker_threads';

const connection = new Sqlite(workerData, { readonly: true });
// Its reads are rare and wide, so a large cache would only hold memory.
connection.pragma('cache_size = -1000');

parentPort.on('message', ({ sql, parameters, port }) => {
  try {
    port.postMessage({ rows: connection.prepare(sql).all(parameters) });
  } catch ({ code, message }) {
    port.postMessage({ failure: { code, message } });
  }
  port.close();
});
parentPort.postMessage('ready');
