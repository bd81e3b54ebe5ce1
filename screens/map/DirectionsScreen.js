// The route from the origin to one listing or event.

import { useMemo } from "react";
import { StyleSheet } from "react-native";

import BackButton from "../../components/common/BackButton.js";
import Card from "../../components/common/Card.js";
import MissingEntry from "../../components/common/MissingEntry.js";
import Typography from "../../components/common/Typography.js";
import FullMap from "../../components/map/FullMap.js";
import OriginControls from "../../components/map/OriginControls.js";
import RoutePanel from "../../components/map/RoutePanel.js";
import { useDirections } from "../../hooks/useDirections.js";
import { useEvents, useListing } from "../../hooks/useGuide.js";
import { useDistanceText } from "../../hooks/useOrigin.js";
import { palette } from "../../theme/palette.js";
import { floatingStyle, spacing } from "../../theme/tokens.js";
import { hasCoordinates } from "../../utils/geo.js";
import { joinDetails } from "../../utils/text.js";

function RouteMap({ destination, onMoveTo }) {
  const directions = useDirections(destination);
  const distanceText = useDistanceText(destination);
  return (
    <FullMap
      label="Map of the route"
      selectedPin={destination}
      directions={directions}

      header={
        <OriginControls
          isCollapsed
          leading={<BackButton isFloating />}
          onMoveTo={onMoveTo}
        />
      }
      card={
        <Card style={styles.card}>
          <Typography variant="heading" role="heading">
            {destination.name}
          </Typography>
          <Typography variant="small" color={palette.muted}>
            {joinDetails(distanceText, destination.address)}
          </Typography>
          <RoutePanel directions={directions} style={styles.panel} />
        </Card>
      }
    />
  );
}

export default function DirectionsScreen({ navigation, route }) {
  const { targetType, id } = route.params;
  const listing = useListing(id);
  const event = useEvents().find((candidate) => candidate.id === id);
  const eventPin = useMemo(
    () => event && { ...event, name: event.title, category: "event" },
    [event],
  );
  const destination = targetType === "event" ? eventPin : listing;

  if (!destination || !hasCoordinates(destination)) {
    return <MissingEntry />;
  }
  return (
    <RouteMap
      destination={destination}
      onMoveTo={() => navigation.navigate("MoveTo")}
    />
  );
}

const styles = StyleSheet.create({
  card: { ...floatingStyle, padding: spacing.lg, paddingBottom: spacing.md },
  panel: { marginTop: spacing.md },
});
