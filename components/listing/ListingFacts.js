// A listing's hours, address, phone and website. Missing ones are left out.

import { openLink } from "../../stores/linkActions.js";
import {
  formatPhone,
  formatWebsite,
  getPhoneUrl,
} from "../../utils/contactLinks.js";
import ListRow from "../common/ListRow.js";
import RowGroup from "../common/RowGroup.js";
import HoursRow from "./HoursRow.js";

export default function ListingFacts({
  listing: { hours, hoursNote, address, phone, website },
}) {
  return (
    <RowGroup>
      <HoursRow hours={hours} hoursNote={hoursNote} />
      {Boolean(address) && <ListRow icon="location-outline" title={address} />}
      {Boolean(phone) && (
        <ListRow
          icon="call-outline"
          role="link"
          label={`Call ${formatPhone(phone)}`}
          title={formatPhone(phone)}
          onPress={() => openLink(getPhoneUrl(phone))}
        />
      )}
      {Boolean(website) && (
        <ListRow
          icon="globe-outline"
          role="link"
          title={formatWebsite(website)}
          onPress={() => openLink(website)}
        />
      )}
    </RowGroup>
  );
}
