import type { Client, SearchableClient } from "@/domain/clients";
import { createId } from "@/lib/id";
import type { Result } from "@/lib/result";
import { createNicknameKey, createSearchKey } from "@/lib/textKeys";

import { runTransaction, upsertRows, type Database } from "./database";

const SELECT_CLIENTS = "SELECT id, nickname, createdAt FROM clients";

export function writeClients(database: Database, clients: Client[]): void {
  upsertRows(
    database,
    "clients",
    ["id", "nickname", "createdAt", "nicknameKey", "searchKey"],
    clients.map((client) => ({
      ...client,
      nicknameKey: createNicknameKey(client.nickname),
      searchKey: createSearchKey(client.nickname),
    })),
  );
}

export function findClient(database: Database, clientId: string): Client | null {
  return database.getFirstSync<Client>(`${SELECT_CLIENTS} WHERE id = ?`, [clientId]);
}

export function getClient(database: Database, clientId: string): Client {
  const client = findClient(database, clientId);
  if (!client) throw new RangeError(`No client has clientId ${clientId}`);
  return client;
}

function findClientByNickname(database: Database, nickname: string): Client | null {
  return database.getFirstSync<Client>(`${SELECT_CLIENTS} WHERE nicknameKey = ?`, [
    createNicknameKey(nickname),
  ]);
}

export function listClients(database: Database): Client[] {
  return database.getAllSync<Client>(`${SELECT_CLIENTS} ORDER BY searchKey, nicknameKey`, []);
}

/** Returns every client, ordered by the date of their latest job. */
export function listRecentClients(database: Database): SearchableClient[] {
  return database.getAllSync<SearchableClient>(
    `SELECT nickname, searchKey FROM clients
     ORDER BY (SELECT max(date) FROM jobs WHERE clientId = clients.id) DESC, searchKey`,
    [],
  );
}

/** Must run inside the transaction that saves the client's job. */
export function findOrCreateClient(database: Database, nickname: string, now: Date): Client {
  const existingClient = findClientByNickname(database, nickname);
  if (existingClient) return existingClient;

  const client = { id: createId(), nickname, createdAt: now.toISOString() };
  writeClients(database, [client]);
  return client;
}

export function renameClient(
  database: Database,
  clientId: string,
  nickname: string,
): Result<Client, "duplicateNickname"> {
  return runTransaction(database, () => {
    const matchingClient = findClientByNickname(database, nickname);
    if (matchingClient && matchingClient.id !== clientId) {
      return { ok: false, error: "duplicateNickname" };
    }
    const client = { ...getClient(database, clientId), nickname };
    writeClients(database, [client]);
    return { ok: true, value: client };
  });
}

export function deleteClientIfUnused(database: Database, clientId: string): void {
  database.runSync(
    `DELETE FROM clients
     WHERE id = ? AND NOT EXISTS (SELECT 1 FROM jobs WHERE clientId = clients.id)`,
    [clientId],
  );
}

export function deleteClientWithJobs(database: Database, clientId: string): void {
  runTransaction(database, () => {
    database.runSync("DELETE FROM jobs WHERE clientId = ?", [clientId]);
    database.runSync("DELETE FROM clients WHERE id = ?", [clientId]);
  });
}
