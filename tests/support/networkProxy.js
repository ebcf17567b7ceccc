import { request as sendRequest } from 'node:http';
import { noop } from 'es-toolkit';
import { listenOnLoopback } from '../../dev/backend/listen.js';

/**
 * The network between one phone and the server at `targetUrl`. Replace `getFault(request)` to
 * return, or resolve to, 'dropRequest', 'dropResponse', 'repeatRequest', 'cutUpload',
 * 'signInPage' or undefined.
 */
export async function startNetworkProxy(targetUrl) {
  async function forwardRequest(request, response) {
    const fault = await proxy.getFault(request);
    if (fault === 'dropRequest') return response.destroy();
    if (fault === 'signInPage') return response.writeHead(401).end('<h1>Truck stop Wi-Fi</h1>');

    const { method, headers } = request;
    const openUpstream = () =>
      sendRequest(proxy.targetUrl + request.url, { method, headers, agent: false });
    if (fault === 'repeatRequest') request.pipe(openUpstream().on('error', noop));
    const upstream = openUpstream();
    upstream.on('error', () => response.destroy());
    upstream.on('response', (upstreamResponse) => {
      if (fault === 'dropResponse') upstreamResponse.resume().on('end', () => response.destroy());
      else
        upstreamResponse.pipe(
          response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers),
        );
    });
    if (fault !== 'cutUpload') return request.pipe(upstream);
    return request.once('data', (bytes) =>
      upstream.write(bytes.subarray(0, bytes.length / 2), () => upstream.destroy()),
    );
  }

  const proxy = {
    ...(await listenOnLoopback(forwardRequest)),
    targetUrl,
    getFault: () => undefined,
  };
  return proxy;
}
