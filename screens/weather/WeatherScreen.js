// Current conditions and the five-day forecast.

import { useState } from "react";
import { RefreshControl } from "react-native";

import Banner from "../../components/common/Banner.js";
import RowGroup from "../../components/common/RowGroup.js";
import Screen from "../../components/common/Screen.js";
import ScrollBody from "../../components/common/ScrollBody.js";
import SectionHeader from "../../components/common/SectionHeader.js";
import StatusView from "../../components/common/StatusView.js";
import CurrentConditions from "../../components/weather/CurrentConditions.js";
import ForecastDay from "../../components/weather/ForecastDay.js";
import UnitsToggle from "../../components/weather/UnitsToggle.js";
import WeatherCredit from "../../components/weather/WeatherCredit.js";
import { useWeather } from "../../hooks/useWeather.js";
import { useClockStore } from "../../stores/clockStore.js";
import { useConnectionStore } from "../../stores/connectionStore.js";
import { useSettingsStore } from "../../stores/settingsStore.js";
import { refreshWeather } from "../../stores/weatherStore.js";

function MissingWeather({ error, isPending }) {
  if (!error) {
    return <StatusView isLoading message="Loading the weather…" />;
  }
  return (
    <StatusView
      icon="cloud-offline-outline"
      title="Weather unavailable"
      message={
        error.isOffline
          ? error.message
          : "The forecast isn't coming through. Try again in a minute."
      }
      action={{
        label: "Try again",
        variant: "secondary",
        isBusy: isPending,
        onPress: refreshWeather,
      }}
    />
  );
}

function Forecast({ snapshot, isStale, units }) {
  const today = useClockStore((state) => state.cityDate);
  const isOffline = useConnectionStore((state) => state.isOffline);

  return (
    <>
      {(isOffline || isStale) && (
        <Banner
          tone="neutral"
          icon={isOffline ? "cloud-offline" : "time"}
          message={
            isOffline
              ? "You're offline. Showing the saved forecast."
              : "Showing the last forecast until a newer one arrives."
          }
        />
      )}
      <CurrentConditions snapshot={snapshot} units={units} today={today} />
      <SectionHeader title="Five-day forecast" />
      <RowGroup>
        {snapshot.daily.map((day) => (
          <ForecastDay key={day.date} day={day} units={units} today={today} />
        ))}
      </RowGroup>
      <WeatherCredit />
    </>
  );
}

export default function WeatherScreen() {
  const weather = useWeather();
  const units = useSettingsStore((state) => state.units);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refreshWeather();
    setIsRefreshing(false);
  }

  return (
    <Screen
      title="Weather"
      trailing={
        <UnitsToggle
          units={units}
          onChange={(newUnits) => useSettingsStore.save({ units: newUnits })}
        />
      }
    >
      <ScrollBody
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />
        }
      >
        {weather.snapshot ? (
          <Forecast {...weather} units={units} />
        ) : (
          <MissingWeather {...weather} />
        )}
      </ScrollBody>
    </Screen>
  );
}
