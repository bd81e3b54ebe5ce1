import { Router } from "express";

export function createLookupRouter() {
  return Router();
}
