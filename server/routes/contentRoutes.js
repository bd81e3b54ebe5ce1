import { Router } from "express";

export function createContentRouter() {
  return Router();
}
