import type { Server } from 'node:http';
import { MAX_FRAME_BYTES } from '@sft/contract/protocols';
import type { AssetClass } from '@sft/domain';
import { WebSocketServer } from 'ws';
import type { Venue } from './venue';

const MAX_BUFFERED_BYTES = 4 * MAX_FRAME_BYTES;

export const venuePath = (assetClass: AssetClass) => `/venues/${assetClass}`;

/** Serves each venue at its own path, and returns the function that cuts every socket. */
export function serveVenues(
  server: Server,
  venues: ReadonlyMap<AssetClass, Pick<Venue, 'accept'>>,
) {
  const byPath = new Map([...venues].map(([assetClass, venue]) => [venuePath(assetClass), venue]));
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });

  server.on('upgrade', (request, stream, head) => {
    const venue = byPath.get(request.url ?? '');
    if (!venue) return void stream.destroy();
    sockets.handleUpgrade(request, stream, head, (socket) => {
      const peer = venue.accept({
        send: (frame) =>
          socket.bufferedAmount > MAX_BUFFERED_BYTES ? socket.terminate() : socket.send(frame),
        close: () => socket.close(),
      });
      socket.on('message', (frame: Buffer) => peer.receive(frame.toString()));
      socket.on('error', () => socket.terminate());
      socket.on('close', peer.closed);
    });
  });

  return () => {
    sockets.close();
    for (const socket of sockets.clients) socket.terminate();
  };
}
