/**
 * A test double: the in-memory socket that echoes acks. It stands in for the server's end of
 * every connection, and stores each clientId once. `behaviour` is one of:
 *   echo      acks messages and answers pings
 *   loseAcks  stores messages and answers pings, but its acks never arrive
 *   silent    looks open, and neither stores nor answers
 *   down      refuses connections
 */
export function createEchoSocket({ memberId }) {
  const double = {
    behaviour: 'echo',
    /** While set, the error with which every message is rejected. */
    rejection: null,
    connections: [],
    /** Every frame from the app, pings aside. */
    received: [],
    stored: [],

    connect() {
      const connection = {
        isClosed: false,
        send: (json) => answer(JSON.parse(json)),
        close: () => Object.assign(connection, { isClosed: true }),
      };
      double.connections.push(connection);
      const isDown = double.behaviour === 'down';
      later(() => (isDown ? connection.onclose({ code: 1006 }) : connection.onopen()));
      return connection;
    },

    push(frame) {
      const connection = double.connections.at(-1);
      later(() => connection.onmessage({ data: JSON.stringify(frame) }));
    },

    closeWith: (code) => double.connections.at(-1).onclose({ code }),

    store(fields) {
      const seq = double.stored.filter(({ roomId }) => roomId === fields.roomId).length + 1;
      const id = `${fields.roomId}-${seq}`;
      const message = { id, seq, clientId: id, createdAt: new Date().toISOString(), ...fields };
      double.stored.push(message);
      return message;
    },
  };

  function answer({ type, ...fields }) {
    if (type !== 'ping') double.received.push({ type, ...fields });
    if (double.behaviour === 'silent') return;
    if (type === 'ping') double.push({ type: 'pong' });
    if (type === 'message.send') answerMessage(fields);
  }

  function answerMessage(fields) {
    const { clientId, roomId } = fields;
    if (double.rejection) {
      double.push({ type: 'message.rejected', clientId, roomId, error: double.rejection });
      return;
    }
    const { id, seq, createdAt } =
      double.stored.find((message) => message.clientId === clientId) ??
      double.store({ ...fields, senderId: memberId });
    if (double.behaviour === 'loseAcks') return;
    double.push({ type: 'message.ack', clientId, id, roomId, seq, createdAt });
  }

  return double;
}

const later = (action) => Promise.resolve().then(action);
