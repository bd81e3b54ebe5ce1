// Describes the form of each kind: its schema, and the label and codec of each field, in screen order.

import { CONTENT_SCHEMAS } from "../contentSchemas.js";
import {
  CHOICE_CODEC,
  DATE_CODEC,
  HOURS_CODEC,
  INSTANT_CODEC,
  PHOTOS_CODEC,
  TAGS_CODEC,
  TEXT_CODEC,
} from "./fieldCodecs.js";

export const PIN_FIELDS = {
  lat: { label: "Latitude", codec: TEXT_CODEC },
  lng: { label: "Longitude", codec: TEXT_CODEC },
};

export const FORM_DEFINITIONS = {
  listings: {
    kind: "listings",
    schema: CONTENT_SCHEMAS.listings,
    fields: {
      name: { label: "Name", codec: TEXT_CODEC },
      category: { label: "Category", codec: CHOICE_CODEC },
      subcategory: { label: "Subcategory", codec: TEXT_CODEC },
      osmRef: { label: "Open map data link", codec: CHOICE_CODEC },
      ...PIN_FIELDS,
      address: { label: "Address", codec: TEXT_CODEC },
      photos: { label: "Photos", codec: PHOTOS_CODEC },
      description: { label: "Description", codec: TEXT_CODEC },
      priceLevel: { label: "Price level", codec: CHOICE_CODEC },
      amenities: { label: "Amenities", codec: TAGS_CODEC },
      phone: { label: "Phone", codec: TEXT_CODEC },
      website: { label: "Website", codec: TEXT_CODEC },
      hours: { label: "Hours", codec: HOURS_CODEC },
      hoursNote: { label: "Note on hours", codec: TEXT_CODEC },
    },
  },
  events: {
    kind: "events",
    schema: CONTENT_SCHEMAS.events,
    fields: {
      title: { label: "Title", codec: TEXT_CODEC },
      subcategory: { label: "Subcategory", codec: TEXT_CODEC },
      description: { label: "Description", codec: TEXT_CODEC },
      priceText: { label: "Price", codec: TEXT_CODEC },
      startsAt: { label: "Start", codec: INSTANT_CODEC },
      endsAt: { label: "End", codec: INSTANT_CODEC },
      venueListingId: { label: "Venue", codec: CHOICE_CODEC },
      ...PIN_FIELDS,
      photos: { label: "Photos", codec: PHOTOS_CODEC },
    },
  },
  deals: {
    kind: "deals",
    schema: CONTENT_SCHEMAS.deals,
    defaults: { maxPerDevice: 1 },
    fields: {
      title: { label: "Title", codec: TEXT_CODEC },
      listingId: { label: "Listing", codec: CHOICE_CODEC },
      terms: { label: "Terms", codec: TEXT_CODEC },
      validFrom: { label: "First day", codec: DATE_CODEC },
      validTo: { label: "Last day", codec: DATE_CODEC },
      code: { label: "Code", codec: TEXT_CODEC },
      maxPerDevice: { label: "Uses per phone", codec: TEXT_CODEC },
    },
  },
};
