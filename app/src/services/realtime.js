import { i18n } from '@private-driver/core/language';
import { io } from 'socket.io-client';
import { SERVER_URL } from '../config/server';

const RETRY_REFUSED_MS = 2000;
const ACK_TIMEOUT_MS = 10_000;

const socket = io(SERVER_URL, { transports: ['websocket'], autoConnect: false, timeout: 5000 });

/** Listens to a server event, or to `connect`, and returns a function that stops listening. */
export function onServerEvent(name, handler) {
  socket.on(name, handler);
  return () => socket.off(name, handler);
}

/**
 * Keeps the socket connected as this user until the returned function is called. `onRefused` is
 * called when the server turns the token away.
 */
export function stayConnected(token, onRefused) {
  let timer;
  // The client backs off and reconnects by itself, except when it was the server that said no.
  const handleLoss = () => {
    if (socket.active) return;
    onRefused();
    clearTimeout(timer);
    timer = setTimeout(() => socket.connect(), RETRY_REFUSED_MS);
  };
  const stops = ['disconnect', 'connect_error'].map((name) => onServerEvent(name, handleLoss));
  socket.auth = (send) => send({ token, language: i18n.locale });
  socket.connect();

  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
    socket.disconnect();
  };
}

/** Cuts short the wait between two tries to connect, and says whether there was one. */
export function reconnectNow() {
  if (!socket.active || socket.connected) return false;
  socket.disconnect().connect();
  return true;
}

export const isConnected = () => socket.connected;

/** Resolves to the server's acknowledgement, and rejects when none comes. */
export const emitToServer = (name, payload) =>
  socket.timeout(ACK_TIMEOUT_MS).emitWithAck(name, payload);
