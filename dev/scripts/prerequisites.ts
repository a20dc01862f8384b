import { execa } from "execa";
import { once } from "node:events";
import { createServer } from "node:net";
import which from "which";

export async function checkEmulatorPrerequisites(): Promise<void> {
  // macOS ships a `java` stub that is on PATH but fails, so Java is run and not only looked up.
  if ((await execa("java", ["-version"], { reject: false })).failed) {
    throw new Error("Java is missing. The Firestore emulator needs a JDK, version 21 or later.");
  }
  if (!(await which("firebase", { nothrow: true }))) {
    throw new Error("The Firebase CLI is missing. Install it: npm install -g firebase-tools");
  }
}

/** Throws for the first port in `portsByName` that cannot be bound on `host`. */
export async function checkPortsAreFree(
  host: string,
  portsByName: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, host);
    await once(server, "listening").catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that listens on it.`);
    });
    await once(server.close(), "close");
  }
}
