// A deal's dates, remaining uses and terms.

import { useClockStore } from "../../stores/clockStore.js";
import { useRedemptionsStore } from "../../stores/redemptionsStore.js";
import { formatDateRange, getZoneSuffix } from "../../utils/dateText.js";
import { countRemainingUses, formatDealEnd } from "../../utils/deals.js";
import { capitalizeFirst, formatCount } from "../../utils/text.js";
import ListRow from "../common/ListRow.js";
import RowGroup from "../common/RowGroup.js";

export default function DealFacts({ deal }) {
  const { cityDate, nowMs } = useClockStore();
  const remainingUses = useRedemptionsStore(({ redemptions }) =>
    countRemainingUses(deal, redemptions),
  );
  const dateRange = formatDateRange(
    { from: deal.validFrom, to: deal.validTo },
    cityDate,
  );
  return (
    <RowGroup>
      <ListRow
        icon="calendar-outline"
        title={capitalizeFirst(formatDealEnd(deal, cityDate))}
        subtitle={`Valid ${dateRange}${getZoneSuffix(nowMs)}`}
      />
      <ListRow
        icon="phone-portrait-outline"
        title={`${formatCount(deal.maxPerDevice, "use")} per device`}
        subtitle={deal.maxPerDevice > 1 && `${remainingUses} left`}
      />
      <ListRow
        icon="document-text-outline"
        title="Terms"
        subtitle={deal.terms}
      />
    </RowGroup>
  );
}
