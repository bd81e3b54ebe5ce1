// The browser's position. expo-location's web watcher drops errors and confuses its watch ids
// with the browser's, so this calls the Geolocation API directly.

export async function getPositionPermission() {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "prompt" ? "undetermined" : state;
}

export function watchPosition({ isPrecise, onPosition, onFailure }) {
  const watchId = navigator.geolocation.watchPosition(
    onPosition,
    (error) =>
      onFailure(
        error.code === error.PERMISSION_DENIED ? "denied" : "unavailable",
      ),
    { enableHighAccuracy: isPrecise },
  );
  return () => navigator.geolocation.clearWatch(watchId);
}
