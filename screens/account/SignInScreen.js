// Explains the account and starts sign-in. Its path is also the OAuth redirect URI.

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import Banner from "../../components/common/Banner.js";
import Screen from "../../components/common/Screen.js";
import ScrollBody from "../../components/common/ScrollBody.js";
import StatusView from "../../components/common/StatusView.js";
import TextButton from "../../components/common/TextButton.js";
import { useSession } from "../../hooks/useSession.js";
import { useSignIn } from "../../hooks/useSignIn.js";
import { useConnectionStore } from "../../stores/connectionStore.js";

const INTRODUCTION = {
  title: "Keep your bookmarks with you",
  message:
    "Sign in to have your bookmarks and settings on every device. We'll email you a code, so there is no password.",
};
const EXPIRED_INTRODUCTION = {
  title: "Please sign in again",
  message:
    "You've been signed out on this device. After signing in, you'll return to where you were.",
};
const INTERRUPTED_INTRODUCTION = {
  title: "Signing in didn't finish",
  message:
    "Paseo restarted while you were getting your code. Please try once more.",
};

export default function SignInScreen({ navigation, route }) {
  const { isSignedIn, isExpired } = useSession();
  const { isReady, isPending, errorMessage, signIn } = useSignIn();
  const isOffline = useConnectionStore((state) => state.isOffline);
  const isFocused = useIsFocused();
  // A redirect that mounts this screen cannot be completed: the PKCE verifier was only in memory.
  const [isInterrupted] = useState(Boolean(route.params?.code));

  useEffect(() => {
    if (isSignedIn && isFocused) {
      navigation.goBack();
    }
  }, [isSignedIn, isFocused, navigation]);

  const sessionIntroduction = isExpired ? EXPIRED_INTRODUCTION : INTRODUCTION;
  return (
    <Screen title="Sign in">
      <ScrollBody>
        {errorMessage && (
          <Banner tone="danger" icon="alert-circle" message={errorMessage} />
        )}
        {!errorMessage && isOffline && (
          <Banner
            tone="neutral"
            icon="cloud-offline"
            message="You're offline. Signing in needs a connection."
          />
        )}
        <StatusView
          icon="person-outline"
          {...(isInterrupted ? INTERRUPTED_INTRODUCTION : sessionIntroduction)}
          action={{
            label: "Continue with email",
            icon: "mail-outline",
            isDisabled: !isReady,
            isBusy: isPending,
            onPress: signIn,
          }}
        >
          <TextButton label="Not now" onPress={() => navigation.goBack()} />
        </StatusView>
      </ScrollBody>
    </Screen>
  );
}
