// Values shared by the search route and the search screen.

export const MAX_RESULTS_PER_TYPE = 50;
