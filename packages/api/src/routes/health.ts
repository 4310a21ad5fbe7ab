import { Hono } from "hono";

export function healthRoutes(version: number): Hono {
  return new Hono().get("/", (c) =>
    c.json({ status: "ok", version }, 200, { "Cache-Control": "no-store" }),
  );
}
