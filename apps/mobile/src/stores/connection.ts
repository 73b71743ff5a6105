import { create } from 'zustand';

interface Connection {
  /** The device has a network, and the server answered the last time that it was asked. */
  online: boolean;
  /** The stream is open. While it is not, prices are polled. */
  streaming: boolean;
  /** The server is a sandbox, and its money is not real. */
  simulated: boolean;
  /** The app is in front of the user, and its session has been checked since it came back. */
  foreground: boolean;
}

export const useConnection = create<Connection>(() => ({
  online: true,
  streaming: false,
  simulated: false,
  foreground: true,
}));

export const useIsOnline = (): boolean => useConnection((state) => state.online);

export const useIsSimulated = (): boolean => useConnection((state) => state.simulated);
