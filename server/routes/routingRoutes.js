import { Router } from "express";

export function createRoutingRouter() {
  return Router();
}
