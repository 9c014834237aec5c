import { once } from 'node:events';
import { createServer } from 'node:http';

const servers = [];

afterAll(() => {
  for (const server of servers) {
    server.closeAllConnections();
    server.close();
  }
});

/** Stands in for Commons. `getResponse` receives each request and its index. */
export async function startLoopbackServer(getResponse) {
  const requests = [];
  const server = createServer((request, response) => {
    const { status = 200, headers = {}, body = '' } = getResponse(request, requests.length);
    requests.push({ url: request.url, headers: request.headers, time: performance.now() });
    response.writeHead(status, headers).end(body);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { requests, baseUrl: `http://127.0.0.1:${server.address().port}` };
}
