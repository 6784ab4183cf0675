import { once } from 'node:events';

import { WebSocket } from 'ws';

import { createInsert, createJob, type ContractClient } from './contract-client';
import { validateValue } from './openapi';

export function describeEvents(anonymous: ContractClient): void {
  let socket: WebSocket;

  async function connectSocket(token?: string) {
    socket = new WebSocket(`${anonymous.server.url.replace('http', 'ws')}/sync/events`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ token }));
  }

  async function receiveEvent() {
    const event = JSON.parse(String((await once(socket, 'message'))[0]));
    validateValue('#/components/schemas/SyncEvent', event);
    return event;
  }

  const receiveCloseCode = async () => (await once(socket, 'close'))[0];

  afterEach(() => socket.terminate());

  test('an event follows authentication and each push', async () => {
    const user = await anonymous.signUp();
    await connectSocket(user.token);
    await receiveEvent();

    const [event] = await Promise.all([receiveEvent(), user.push(createInsert('jobs', createJob()))]);

    expect(event).toEqual({ type: 'pull' });
  });

  test('a refused token closes the socket with 4401', async () => {
    await connectSocket('refused');

    expect(await receiveCloseCode()).toBe(4401);
  });

  test.each(['POST /auth/logout', 'DELETE /account'])('%s closes the socket with 4401', async (route) => {
    const user = await anonymous.signUp();
    await connectSocket(user.token);
    await receiveEvent();

    const [closeCode] = await Promise.all([receiveCloseCode(), user.send(route)]);

    expect(closeCode).toBe(4401);
  });
}
