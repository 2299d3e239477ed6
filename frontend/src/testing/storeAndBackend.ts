import { createServer } from "node:http";
import { vi } from "vitest";

export const DAY = 86_400_000;
export const MONDAY = Date.parse("2027-01-04T09:00:00Z");

export const monthly = (expiresAt = MONDAY + 31 * DAY) => ({
  productId: "premium_monthly",
  expiresAt,
  proof: { store: "app_store", signedTransaction: `signed-${expiresAt}` },
});

/** The billing module as Swift and Kotlin expose it. `owned` is what the store account holds. */
export function fakeStoreModule() {
  const listeners = new Set<() => void>();
  const store = {
    owned: [],
    announce: () => listeners.forEach((listener) => listener()),
    getProducts: vi.fn(async (ids) => ids.map((productId) => ({ productId, displayPrice: "£1" }))),
    purchase: vi.fn(async () => {
      store.owned = [monthly()];
      return "purchased";
    }),
    getPurchases: vi.fn(async () => store.owned),
    restorePurchases: vi.fn(async () => store.owned),
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return store;
}

/** A loopback server that answers each "METHOD /path" with the `[status, body]` that its route gives. */
export async function scriptedBackend() {
  const backend = { url: "", routes: {}, requests: [], close: () => server.close().closeAllConnections() };
  const server = createServer(async (request, response) => {
    const route = `${request.method} ${request.url}`;
    const text = Buffer.concat(await request.toArray()).toString();
    const sent = text ? JSON.parse(text) : undefined;
    backend.requests.push({ route, sent, authorization: request.headers.authorization });
    const [status, body] = (await backend.routes[route]?.(sent)) ?? [204];
    response.writeHead(status).end(typeof body === "object" ? JSON.stringify(body) : body);
  });
  await new Promise((listening) => server.listen(0, "127.0.0.1", listening));
  backend.url = `http://127.0.0.1:${server.address().port}`;
  return backend;
}
