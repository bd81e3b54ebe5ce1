// Finds the documents that match one query term, and the cost of each match. A lower cost ranks higher.

import { listEquivalentTerms, listTranspositions } from "./searchTerms.js";

// A name outranks a description, and any exact or prefix match outranks a fuzzy one.
const MATCH_COSTS = {
  exact: { name: 0, namePairs: 0, keywords: 1, text: 4 },
  prefix: { name: 2, namePairs: 2, keywords: 3, text: 5 },
  fuzzy: { name: 7, namePairs: 7, keywords: 8, text: 9 },
};
const WHOLE_NAME_COSTS = { exact: -1, fuzzy: 6 };
export const MAX_EXACT_TERM_COST = MATCH_COSTS.exact.keywords;
export const MIN_FUZZY_TERM_COST = MATCH_COSTS.fuzzy.name;
export const MISSING_TERM_COST = 20;

// The shortest term that may match each field inexactly. Shorter terms match too much there.
const MIN_PREFIX_LENGTHS = { name: 1, namePairs: 4, keywords: 3, text: 3 };
const MIN_FUZZY_LENGTHS = { name: 4, namePairs: 6, keywords: 4, text: 5 };
const MIN_TWO_EDIT_LENGTH = 9;
const MAX_FUZZY_LENGTH = 80;

function getMaxEditCount(term) {
  if (/^\d+$/.test(term) || term.length > MAX_FUZZY_LENGTH) {
    return 0;
  }
  return term.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
}

function buildFuzzyQueries(term, fields, maxEditCount) {
  if (fields.length === 0 || maxEditCount === 0) {
    return [];
  }
  const queries = [{ queries: [term], fields, fuzzy: maxEditCount }];
  return maxEditCount === 1
    ? [...queries, { queries: listTranspositions(term), fields }]
    : queries;
}

/**
 * Returns a Map from document id to `{ cost, score }`. `joinedTerms` are `term` joined to each
 * neighbor, so that "court house" finds "courthouse". `candidates` limits the ids, if given.
 */
export function findTermMatches(
  miniSearch,
  { term, joinedTerms },
  { fields, candidates },
) {
  const exactTerms = [...listEquivalentTerms(term), ...joinedTerms];
  const prefixes = [term, ...joinedTerms];
  const selectFields = (minLengths) =>
    fields.filter((field) => term.length >= minLengths[field]);

  function getMatchCost([matchedTerm, matchedFields]) {
    const inexactType = prefixes.some((prefix) =>
      matchedTerm.startsWith(prefix),
    )
      ? "prefix"
      : "fuzzy";
    const costs =
      MATCH_COSTS[exactTerms.includes(matchedTerm) ? "exact" : inexactType];
    return Math.min(...matchedFields.map((field) => costs[field]));
  }

  const queries = [
    { queries: exactTerms, fields },
    {
      queries: prefixes,
      fields: selectFields(MIN_PREFIX_LENGTHS),
      prefix: true,
    },
    ...buildFuzzyQueries(
      term,
      selectFields(MIN_FUZZY_LENGTHS),
      getMaxEditCount(term),
    ),
  ];
  // MiniSearch skips a document whose boost is 0 before it scores it, unlike `filter`.
  const boostDocument = candidates && ((id) => Number(candidates.has(id)));
  return new Map(
    miniSearch
      .search({ queries }, { boostDocument })
      .map(({ id, score, match }) => [
        id,
        { score, cost: Math.min(...Object.entries(match).map(getMatchCost)) },
      ]),
  );
}

/** Like `findTermMatches`, for names that are within one typo of `joinedQuery`, spaces aside. */
export function findWholeNameMatches(miniSearch, joinedQuery) {
  const fields = ["wholeName"];
  const maxEditCount =
    joinedQuery.length < 3 ? 0 : Math.min(getMaxEditCount(joinedQuery), 1);
  const queries = [
    { queries: [joinedQuery], fields },
    ...buildFuzzyQueries(joinedQuery, fields, maxEditCount),
  ];
  return new Map(
    miniSearch.search({ queries }).map(({ id, score, terms }) => [
      id,
      {
        score,
        cost: WHOLE_NAME_COSTS[terms.includes(joinedQuery) ? "exact" : "fuzzy"],
      },
    ]),
  );
}
