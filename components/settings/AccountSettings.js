// Sign in, sign out, delete the account and open the editor.

import { useSession } from "../../hooks/useSession.js";
import { useOutboxStore } from "../../stores/outboxStore.js";
import { deleteAccount, signOut } from "../../stores/sessionActions.js";
import { palette } from "../../theme/palette.js";
import ListRow from "../common/ListRow.js";
import ConfirmedActionRow from "./ConfirmedActionRow.js";
import NavigationRow from "./NavigationRow.js";
import SettingsGroup from "./SettingsGroup.js";

const SIGN_OUT_CONFIRMATION = {
  title: "Sign out?",
  message:
    "Your bookmarks stay in your account and come off this device until you sign in again.",
  confirmLabel: "Sign out now",
};
const UNSENT_SIGN_OUT_CONFIRMATION = {
  title: "Sign out?",
  message:
    "Some bookmark changes haven't reached your account yet. If you sign out now, they will be lost.",
  confirmLabel: "Sign out anyway",
  isDestructive: true,
};
const DELETE_CONFIRMATION = {
  title: "Delete your account?",
  message:
    "This erases your email address, bookmarks and saved settings, and signs you out everywhere. It can't be undone.",
  confirmLabel: "Delete my account",
  isDestructive: true,
};

export default function AccountSettings({ onSignIn, onOpenEditor }) {
  const { profile, isExpired, isEditor } = useSession();
  const hasUnsentBookmarks = useOutboxStore(({ entries }) =>
    entries.some(({ type }) => type === "bookmarks"),
  );

  if (!profile) {
    return (
      <SettingsGroup title="Account">
        <NavigationRow
          icon="person-outline"
          title="Sign in"
          subtitle="Keep your bookmarks on every device"
          onPress={onSignIn}
        />
      </SettingsGroup>
    );
  }
  return (
    <SettingsGroup title="Account">
      {isExpired ? (
        <NavigationRow
          icon="alert-circle-outline"
          title="Sign in again"
          subtitle={profile.email}
          onPress={onSignIn}
        />
      ) : (
        <ListRow
          icon="person-outline"
          title="Signed in"
          subtitle={profile.email}
        />
      )}
      {isEditor && (
        <NavigationRow
          icon="create-outline"
          title="Edit the guide"
          subtitle="Places, events, deals and street images"
          onPress={onOpenEditor}
        />
      )}
      <ConfirmedActionRow
        icon="log-out-outline"
        title="Sign out"
        confirmation={
          hasUnsentBookmarks
            ? UNSENT_SIGN_OUT_CONFIRMATION
            : SIGN_OUT_CONFIRMATION
        }
        action={signOut}
        successMessage="You're signed out."
      />
      <ConfirmedActionRow
        icon="trash-outline"
        title="Delete account"
        color={palette.danger}
        confirmation={DELETE_CONFIRMATION}
        action={deleteAccount}
        successMessage="Your account has been deleted."
      />
    </SettingsGroup>
  );
}
