import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';
import which from 'which';
import { getDevPorts, LOOPBACK_HOST, type DevPorts } from '../ports';

/** A problem with the machine's set-up. Commands print its message as one line, without a stack. */
export class SetupError extends Error {}

export function findProgram(candidateNames: string[], remedy: string): string {
  const programPath = candidateNames
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!programPath) throw new SetupError(`${candidateNames[0]} is not on PATH. ${remedy}`);
  return programPath;
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

async function findBusyPort(ports: DevPorts): Promise<number | null> {
  for (const port of Object.values(ports)) {
    if (!(await isPortFree(port))) return port;
  }
  return null;
}

export async function assertPortsAreFree(ports: DevPorts): Promise<void> {
  const busyPort = await findBusyPort(ports);
  if (busyPort !== null) {
    throw new SetupError(
      `Port ${busyPort} is in use. Stop the program that holds it, or pass --port ${ports.bundler + 100}.`,
    );
  }
}

/** Tests take a random block below the ephemeral range, so they can run beside `npm run dev`. */
export async function findFreePorts(): Promise<DevPorts> {
  const ports = getDevPorts(20_000 + randomInt(500) * 20);
  return (await findBusyPort(ports)) === null ? ports : findFreePorts();
}
