import {createWebSocketService} from './web-socket-service';

function openSocket(apiUrl = 'https://api.hullkeep.test') {
  const socket = {close: jest.fn()};
  const createSocket = jest.fn(() => socket);
  const handlers = {onOpen: jest.fn(), onEvent: jest.fn(), onClose: jest.fn()};
  const closeSocket = createWebSocketService(apiUrl, createSocket).openSocket(
    'token-1',
    handlers,
  );
  return {closeSocket, createSocket, handlers, socket};
}

it.each([
  ['https://hullkeep.test/api', 'wss://hullkeep.test/api/events'],
  ['http://localhost:8080', 'ws://localhost:8080/events'],
])('derives the socket URL from %s', (apiUrl, expectedUrl) => {
  expect(openSocket(apiUrl).createSocket).toHaveBeenCalledWith(
    expectedUrl,
    'token-1',
  );
});

it('delivers a server event', () => {
  const {handlers, socket} = openSocket();

  socket.onmessage({data: '{"type":"records.changed","revision":7}'});

  expect(handlers.onEvent).toHaveBeenCalledWith({
    type: 'records.changed',
    revision: 7,
  });
});

it.each(['{', 'null', '{"type":"boat.shared"}'])(
  'ignores the message %s',
  data => {
    const {handlers, socket} = openSocket();

    socket.onmessage({data});

    expect(handlers.onEvent).not.toHaveBeenCalled();
  },
);

it('reports a lost connection', () => {
  const {handlers, socket} = openSocket();

  socket.onclose();

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

it('does not report a close that the caller requested', () => {
  const {closeSocket, handlers, socket} = openSocket();

  closeSocket();
  socket.onclose?.();

  expect(handlers.onClose).not.toHaveBeenCalled();
});

it('closes a socket that opens after the caller closed it', () => {
  const {closeSocket, socket} = openSocket();
  closeSocket();
  socket.close.mockClear();

  socket.onopen();

  expect(socket.close).toHaveBeenCalled();
});
