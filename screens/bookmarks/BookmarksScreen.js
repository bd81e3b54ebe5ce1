// The saved listings and events.

import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import BookmarkList from "../../components/bookmarks/BookmarkList.js";
import Screen from "../../components/common/Screen.js";
import ScrollBody from "../../components/common/ScrollBody.js";
import StatusView from "../../components/common/StatusView.js";
import TextButton from "../../components/common/TextButton.js";
import { useSession } from "../../hooks/useSession.js";
import { refreshAccount } from "../../stores/accountSync.js";
import { useBookmarksStore } from "../../stores/bookmarksStore.js";

export default function BookmarksScreen({ navigation }) {
  const bookmarks = useBookmarksStore((state) => state.bookmarks);
  const { isSignedIn } = useSession();
  const [isNewestFirst, setIsNewestFirst] = useState(true);

  useFocusEffect(
    useCallback(() => {
      refreshAccount();
    }, []),
  );

  if (bookmarks.length === 0) {
    return (
      <Screen title="Bookmarks">
        <ScrollBody>
          <StatusView
            icon="heart-outline"
            title="Nothing saved yet"
            message="Tap the heart on any place to save it"
            action={{
              label: "Explore the guide",
              variant: "secondary",
              onPress: () => navigation.navigate("Home"),
            }}
          >
            {!isSignedIn && (
              <TextButton
                label="Have an account? Sign in"
                onPress={() => navigation.navigate("SignIn")}
              />
            )}
          </StatusView>
        </ScrollBody>
      </Screen>
    );
  }

  const sortLabel = isNewestFirst ? "Newest first" : "Oldest first";
  return (
    <Screen
      title="Bookmarks"
      trailing={
        <TextButton
          label={sortLabel}
          aria-label={`Sort by date added: ${sortLabel}`}
          icon="swap-vertical"
          onPress={() => setIsNewestFirst(!isNewestFirst)}
        />
      }
    >
      {/* The key returns the list to the top when the order changes. */}
      <BookmarkList
        key={sortLabel}
        bookmarks={bookmarks}
        isNewestFirst={isNewestFirst}
        onOpenListing={({ id }) => navigation.navigate("Listing", { id })}
        onOpenEvent={({ id }) => navigation.navigate("Event", { id })}
      />
    </Screen>
  );
}
