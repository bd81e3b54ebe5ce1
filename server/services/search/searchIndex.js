// The typo-tolerant MiniSearch index behind search and place lookup.

import MiniSearch from "minisearch";

import { joinAdjacentTerms, joinTerms, splitTerms } from "./searchTerms.js";
import {
  findTermMatches,
  findWholeNameMatches,
  MISSING_TERM_COST,
} from "./termMatching.js";

export const NAME_AND_KEYWORD_FIELDS = ["name", "namePairs", "keywords"];
const FULL_TEXT_FIELDS = [...NAME_AND_KEYWORD_FIELDS, "text"];
const STOP_WORDS = new Set([
  "a",
  "an",
  "and",
  "at",
  "for",
  "in",
  "near",
  "of",
  "on",
  "the",
  "to",
  "where",
  "with",
]);
// Bounds the work of one query.
const MAX_QUERY_TERM_COUNT = 8;
const MISSING_TERM_MATCH = { cost: MISSING_TERM_COST, score: 0 };

/** Returns the terms that a document must match, longest first because those narrow the most. */
function buildQueryTerms(terms) {
  const pairs = joinAdjacentTerms(terms);
  const queryTerms = terms.map((term, index) => ({
    term,
    joinedTerms: pairs.slice(Math.max(index - 1, 0), index + 1),
  }));
  const significantTerms = queryTerms.filter(
    ({ term }) => !STOP_WORDS.has(term),
  );
  return (significantTerms.length > 0 ? significantTerms : queryTerms)
    .sort((first, second) => second.term.length - first.term.length)
    .slice(0, MAX_QUERY_TERM_COUNT);
}

function sumMatches(id, matchesByTerm) {
  const total = { cost: 0, maxTermCost: 0, score: 0 };
  for (const termMatches of matchesByTerm) {
    const { cost, score } = termMatches.get(id) ?? MISSING_TERM_MATCH;
    total.cost += cost;
    total.maxTermCost = Math.max(total.maxTermCost, cost);
    total.score += score;
  }
  return total;
}

function matchEveryTerm(miniSearch, queryTerms, fields) {
  const matchesByTerm = [];
  for (const queryTerm of queryTerms) {
    const termMatches = findTermMatches(miniSearch, queryTerm, {
      fields,
      candidates: matchesByTerm.at(-1),
    });
    if (termMatches.size === 0) {
      return [];
    }
    matchesByTerm.push(termMatches);
  }
  return Array.from(matchesByTerm.at(-1).keys(), (id) => [
    id,
    sumMatches(id, matchesByTerm),
  ]);
}

function matchMostTerms(miniSearch, queryTerms) {
  const matchesByTerm = queryTerms.map((queryTerm) =>
    findTermMatches(miniSearch, queryTerm, { fields: NAME_AND_KEYWORD_FIELDS }),
  );
  const ids = new Set(
    matchesByTerm.flatMap((termMatches) => [...termMatches.keys()]),
  );
  return [...ids]
    .filter(
      (id) =>
        matchesByTerm.filter((termMatches) => termMatches.has(id)).length >=
        queryTerms.length / 2,
    )
    .map((id) => [id, sumMatches(id, matchesByTerm)]);
}

/** Orders hits by cost, then by the shorter name, then by BM25 score. */
function compareHits(first, second) {
  return (
    first.cost - second.cost ||
    first.nameTermCount - second.nameTermCount ||
    second.score - first.score
  );
}

/** `describeEntry(entry)` returns `{ name, aliases?, keywords?, text? }`; the last three are arrays of strings or nulls. */
export function createSearchIndex(describeEntry) {
  const recordsById = new Map();
  // Documents and queries arrive as folded terms separated by spaces.
  const miniSearch = new MiniSearch({
    fields: [...FULL_TEXT_FIELDS, "wholeName"],
    tokenize: (text) => text.split(" "),
    processTerm: (term) => term,
  });

  function buildDocument(entry) {
    const {
      name,
      aliases = [],
      keywords = [],
      text = [],
    } = describeEntry(entry);
    const nameTerms = splitTerms(name);
    return {
      id: entry.id,
      name: nameTerms.join(" "),
      namePairs: joinAdjacentTerms(nameTerms).join(" "),
      wholeName: [name, ...aliases].map(joinTerms).join(" "),
      keywords: splitTerms([...aliases, ...keywords].join(" ")).join(" "),
      text: splitTerms(text.join(" ")).join(" "),
      nameTermCount: nameTerms.length,
    };
  }

  function removeEntry(id) {
    const record = recordsById.get(id);
    if (record) {
      miniSearch.remove(buildDocument(record.entry));
      recordsById.delete(id);
    }
  }

  return {
    removeEntry,

    /** Adds `entry`, or replaces the one with its `id`. */
    upsertEntry(entry) {
      removeEntry(entry.id);
      const document = buildDocument(entry);
      miniSearch.add(document);
      recordsById.set(entry.id, {
        entry,
        nameTermCount: document.nameTermCount,
      });
    },

    getEntry: (id) => recordsById.get(id)?.entry,

    listEntries: () => Array.from(recordsById.values(), ({ entry }) => entry),

    /**
     * Returns `{ entry, cost, maxTermCost }` hits, best first. With `allowsPartialMatch`, a query that no
     * entry matches in full returns the entries whose name or keywords match at least half of its terms.
     */
    findHits(
      query,
      { fields = FULL_TEXT_FIELDS, allowsPartialMatch = false } = {},
    ) {
      const terms = splitTerms(query);
      if (terms.length === 0) {
        return [];
      }
      const queryTerms = buildQueryTerms(terms);
      const matches = new Map(matchEveryTerm(miniSearch, queryTerms, fields));
      for (const [id, match] of findWholeNameMatches(
        miniSearch,
        terms.join(""),
      )) {
        if (!matches.has(id) || match.cost < matches.get(id).cost) {
          matches.set(id, { ...match, maxTermCost: match.cost });
        }
      }
      const idMatchPairs =
        matches.size === 0 && allowsPartialMatch
          ? matchMostTerms(miniSearch, queryTerms)
          : [...matches];
      return idMatchPairs
        .map(([id, { cost, maxTermCost, score }]) => {
          const { entry, nameTermCount } = recordsById.get(id);
          return { entry, cost, maxTermCost, score, nameTermCount };
        })
        .sort(compareHits);
    },
  };
}
