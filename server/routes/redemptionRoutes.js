import { Router } from "express";

export function createRedemptionRouter() {
  return Router();
}
