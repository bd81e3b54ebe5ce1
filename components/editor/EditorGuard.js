// Renders `children` for editors, and a screen named `title` for anyone else. The server checks the role too.

import { useNavigation } from "@react-navigation/native";

import { useSession } from "../../hooks/useSession.js";
import Screen from "../common/Screen.js";
import StatusView from "../common/StatusView.js";

export default function EditorGuard({ title, children }) {
  const navigation = useNavigation();
  const { profile, isEditor } = useSession();
  if (isEditor) {
    return children;
  }

  const signedOutProps = {
    message: "Sign in with your editor's email address to change the guide.",
    action: { label: "Sign in", onPress: () => navigation.navigate("SignIn") },
  };
  const visitorProps = {
    message: `${profile?.email} can't edit the guide. Ask whoever runs it to add your address.`,
    action: {
      label: "Open Settings",
      onPress: () => navigation.popTo("Tabs", { screen: "Settings" }),
    },
  };
  return (
    <Screen title={title}>
      <StatusView
        icon="lock-closed-outline"
        title="For editors"
        {...(profile ? visitorProps : signedOutProps)}
      />
    </Screen>
  );
}
