import { Router } from "express";

export function createStreetImageRouter() {
  return Router();
}
