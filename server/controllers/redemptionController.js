// Handles POST /redemptions.

import { REDEMPTION_SCHEMA } from "../services/accountSchemas.js";
import { parseInput } from "../services/parseInput.js";
import { createRedemptionService } from "../services/redemptionService.js";

export function createRedemptionController(dependencies) {
  const redemptionService = createRedemptionService(dependencies);

  async function createRedemption(request, response) {
    const input = parseInput(REDEMPTION_SCHEMA, request.body);
    const { redemption, isCreated } =
      await redemptionService.recordRedemption(input);
    response.status(isCreated ? 201 : 200).json(redemption);
  }

  return { createRedemption };
}
