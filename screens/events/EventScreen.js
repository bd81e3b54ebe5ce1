// Everything about one event.

import { StyleSheet, View } from "react-native";

import BookmarkButton from "../../components/cards/BookmarkButton.js";
import ActionRow from "../../components/common/ActionRow.js";
import DetailPage from "../../components/common/DetailPage.js";
import MissingEntry from "../../components/common/MissingEntry.js";
import Tag from "../../components/common/Tag.js";
import Typography from "../../components/common/Typography.js";
import EventFacts from "../../components/events/EventFacts.js";
import PinMap from "../../components/map/PinMap.js";
import { useAddToCalendar } from "../../hooks/useAddToCalendar.js";
import { useEvents, useListing } from "../../hooks/useGuide.js";
import { spacing } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";

export default function EventScreen({ navigation, route }) {
  const { id } = route.params;
  const event = useEvents().find((candidate) => candidate.id === id);
  const venue = useListing(event?.venueListingId);
  const { addToCalendar, isAdding } = useAddToCalendar(event, venue);
  if (!event) {
    return <MissingEntry />;
  }

  const actions = [
    {
      label: "Add to calendar",
      icon: "calendar",
      isBusy: isAdding,
      onPress: addToCalendar,
    },
    {
      label: "Directions",
      icon: "navigate",
      onPress: () =>
        navigation.navigate("Directions", { targetType: "event", id }),
    },
  ];

  return (
    <DetailPage
      name={event.title}
      photos={event.photos}
      tone="event"
      icon="calendar"
      actions={
        <BookmarkButton
          targetType="event"
          targetId={id}
          name={event.title}
          isFloating
        />
      }
    >
      <View style={styles.heading}>
        <Tag label={joinDetails("Event", event.subcategory)} tone="event" />
        <Typography variant="title" role="heading">
          {event.title}
        </Typography>
      </View>
      <EventFacts
        event={event}
        venue={venue}
        onOpenVenue={() => navigation.navigate("Listing", { id: venue.id })}
      />
      <ActionRow actions={actions} />
      <Typography>{event.description}</Typography>
      <PinMap
        label={`Map of ${event.title}`}
        pin={{ ...event, category: "event" }}
        center={event}
      />
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
