import { expect } from 'expect';
import { describe, it } from 'node:test';
import { readSettings } from '../../settings.ts';
import { networkOf } from '../network.ts';
import { createServer } from '../server.ts';

async function networkSeen({ peer, forwardedFor, ...env }) {
  const settings = readSettings({ DATABASE_URL: 'postgres://', LOG_LEVEL: 'silent', ...env });
  const app = createServer(settings).get('/', request => networkOf(request));
  const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
  return (await app.inject({ url: '/', remoteAddress: peer, headers })).body;
}

describe('the network that a request counts under', () => {
  for (const peer of ['127.0.0.1', '::1', '10.0.0.7', '::ffff:192.168.1.2']) {
    it(`is the client’s behind a proxy at ${peer}`, async () => {
      expect(await networkSeen({ peer, forwardedFor: '203.0.113.9' })).toBe('203.0.113.9');
    });
  }

  it('is not one that a peer on the internet claims', async () => {
    const request = { peer: '198.51.100.4', forwardedFor: '203.0.113.9' };

    expect(await networkSeen(request)).toBe('198.51.100.4');
  });

  it('is not one that a client claims through the proxy', async () => {
    const request = { peer: '10.0.0.7', forwardedFor: '192.0.2.1, 203.0.113.9' };

    expect(await networkSeen(request)).toBe('203.0.113.9');
  });

  it('is the client’s behind a proxy on the internet, once PROXY_HOPS counts it', async () => {
    const request = { peer: '198.51.100.4', forwardedFor: '203.0.113.9', PROXY_HOPS: '1' };

    expect(await networkSeen(request)).toBe('203.0.113.9');
  });

  it('is the peer’s when PROXY_HOPS is 0', async () => {
    const request = { peer: '10.0.0.7', forwardedFor: '203.0.113.9', PROXY_HOPS: '0' };

    expect(await networkSeen(request)).toBe('10.0.0.7');
  });

  it('is the /64 of an IPv6 address, however that is spelt', async () => {
    expect(await networkSeen({ peer: '2001:0DB8:1:2:aaaa:0:0:7' })).toBe('2001:db8:1:2::');
  });

  it('is the whole of an IPv4 address that is written as IPv6', async () => {
    expect(await networkSeen({ peer: '::ffff:203.0.113.9' })).toBe('203.0.113.9');
  });
});
