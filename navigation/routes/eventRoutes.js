// The event and weather screens.

import EventsCalendarScreen from "../../screens/events/EventsCalendarScreen.js";
import EventScreen from "../../screens/events/EventScreen.js";
import WeatherScreen from "../../screens/weather/WeatherScreen.js";

export const EVENT_ROUTES = [
  {
    name: "Events",
    path: "events",
    component: EventsCalendarScreen,
    options: { title: "Events" },
  },
  { name: "Event", path: "event/:id", component: EventScreen },
  {
    name: "Weather",
    path: "weather",
    component: WeatherScreen,
    options: { title: "Weather" },
  },
];
