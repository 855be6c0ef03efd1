/** A module for PUSH_GATEWAY that records what it is asked to send. */
export const mockGateway = {
  env: { PUSH_GATEWAY: import.meta.filename },
  /** Each `{ userId, payload, devices }`. */
  sent: [],
  /** What the server gave it last. */
  tools: null,
  register() {},
  send: (userId, payload, devices) => mockGateway.sent.push({ userId, payload, devices }),
};

export default function createMockGateway(tools) {
  return Object.assign(mockGateway, { tools });
}
