import type { RecapSummary } from "@bothways/core/contract/recaps";

/** Sums up a week in a few kind words. The viewer is the first of `partners`. */
export const getRecapHeadline = ({ partners }: RecapSummary, partnerName: string) => {
  const [isOwnMet, isPartnerMet] = partners.map(({ weeks }) =>
    weeks.some((week) => week.status === "met"),
  );
  const weeks = partners.flatMap((partner) => partner.weeks);
  if (isOwnMet && isPartnerMet) return "You both made it";
  if (isOwnMet) return "You made it";
  if (isPartnerMet) return `${partnerName} made it`;
  if (weeks.every((week) => week.isRest)) return "A week of rest";
  return weeks.some((week) => week.count > 0) ? "Every bit counts" : "A quiet week";
};
