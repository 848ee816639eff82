import { once } from 'node:events';
import { createServer } from 'node:http';

/** Starts an HTTP server on a free loopback port. `handleRequest` also gets the request's index. */
export async function startFeedServer(handleRequest) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    handleRequest(request, response, requests.length - 1);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
