// Serves the web export on loopback. Its assets sit under a dot-folder, which must be allowed.
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export const EXPORT_FOLDER = process.env.WEB_EXPORT ?? 'dist';

export function serve(folder = EXPORT_FOLDER) {
  const server = createServer(sirv(folder, { single: true, dotfiles: true, etag: true }));
  return new Promise<{ origin: string; close(): void }>((resolve) =>
    server.listen(0, '127.0.0.1', () =>
      resolve({
        origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        close: () => server.close().closeAllConnections(),
      })
    )
  );
}
