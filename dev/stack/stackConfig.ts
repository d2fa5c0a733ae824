export const PROJECT_ID = 'demo-tumas';
export const LOOPBACK_HOST = '127.0.0.1';

export type StackName = 'dev' | 'test';

const DEV_PORTS = {
  web: 8090,
  standIns: 8091,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export type StackPorts = typeof DEV_PORTS;

/** Tests have their own ports, so that `npm test` can run beside `npm run dev`. */
export const STACK_PORTS: Record<StackName, StackPorts> = {
  dev: DEV_PORTS,
  test: {
    web: 18090,
    standIns: 18091,
    auth: 19099,
    firestore: 18080,
    firestoreWebSocket: 19150,
    functions: 15001,
    hub: 14400,
    logging: 14500,
    eventarc: 19299,
    tasks: 19499,
  },
};

export const getStandInUrl = (ports: StackPorts): string =>
  `http://${LOOPBACK_HOST}:${ports.standIns}`;

export const getWebUrl = (ports: StackPorts): string =>
  `http://localhost:${ports.web}`;
